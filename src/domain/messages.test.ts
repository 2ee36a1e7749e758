import { splitLinks } from './messages';

describe('splitLinks', () => {
  it.each([
    ['Map (https://example.org/a?b=1).', ['https://example.org/a?b=1']],
    ['http://a.example, HTTPS://b.example', ['http://a.example', 'HTTPS://b.example']],
    ['tel:123 wfsquad://me', []],
  ])('finds only the web links in %s', (text, expectedLinks) => {
    expect(
      splitLinks(text)
        .filter(segment => segment.isLink)
        .map(segment => segment.text),
    ).toEqual(expectedLinks);
  });
});
