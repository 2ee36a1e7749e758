/** `smallIcon` names a drawable in android/app/src/main/res. `color` is the light theme's primary. */
export const ANDROID_NOTIFICATION_STYLE = { smallIcon: 'ic_notification', color: '#047857' };
