export const notifications = {
  title: 'Notifications',
  off: 'Notifications off',
  offHint: "You won't be told about new messages.",
  openSettings: 'Settings',
  prompt: 'Hear from your squad',
  promptHint: 'Be told of messages and game changes.',
  turnOn: 'Turn on',
  games: 'Games',
  reminders: 'Reminders to answer',
  remindersHint: "Three days before a game, if you haven't answered.",
  threads: 'Squad messages',
  muted: 'Muted',
  unmuted: 'On',
  explanation:
    "You're always told when a game is moved or called off, by email too. Message notifications arrive while the app is running.",
};
