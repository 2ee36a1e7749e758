import { Linking, Platform } from 'react-native';

import { sharing } from './sharing';

describe('sharing.openUrl', () => {
  it.each([
    ['ios', 'geo:0,0?q=Ash%20Park', 'https://maps.apple.com/?q=Ash%20Park'],
    ['ios', 'geo:-33.8,151.2', 'https://maps.apple.com/?ll=-33.8,151.2'],
    ['android', 'geo:0,0?q=Ash%20Park', 'geo:0,0?q=Ash%20Park'],
  ] as const)('on %s opens %s as %s', async (os, url, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', os);

    await sharing.openUrl(url);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('opens a webcal URL as https when no app handles it', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

    await sharing.openUrl('webcal://api.example.org/fixtures.ics');

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://api.example.org/fixtures.ics');
  });
});
