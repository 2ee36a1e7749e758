import { Platform } from 'react-native';

/** `smallIcon` names a drawable in android/app/src/main/res. `color` is the light theme's primary. */
export const ANDROID_NOTIFICATION_STYLE = { smallIcon: 'ic_notification', color: '#047857' };

/** On Android, the library parses a notification's title and body as HTML. */
export function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}
