import { Linking, Platform, Share } from 'react-native';

import type { Sharing } from '../services/services';

export const sharing: Sharing = {
  async openUrl(url) {
    if (Platform.OS === 'ios' && url.startsWith('geo:')) {
      await Linking.openURL(convertToAppleMapsUrl(url));
    } else if (url.startsWith('webcal:')) {
      // Most Android phones have no webcal handler. The browser then downloads the calendar.
      await Linking.openURL(url).catch(() => Linking.openURL(url.replace('webcal:', 'https:')));
    } else {
      await Linking.openURL(url);
    }
  },
  async shareText(message) {
    await Share.share({ message });
  },
};

/** iOS has no handler for `geo:<latitude>,<longitude>` or `geo:0,0?q=<address>`. */
function convertToAppleMapsUrl(geoUrl: string): string {
  const [coordinates, query] = geoUrl.slice('geo:'.length).split('?');
  return `https://maps.apple.com/?${query ?? `ll=${coordinates}`}`;
}
