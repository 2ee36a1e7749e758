import { parseApiUrl } from './apiUrl';

describe('parseApiUrl', () => {
  it('refuses http in a release build', () => {
    expect(() => parseApiUrl('http://localhost:8080', false)).toThrow('expected an https URL');
  });

  it('removes the default port and a trailing slash', () => {
    expect(parseApiUrl('https://api.example.org:443/', false)).toBe('https://api.example.org');
  });
});
