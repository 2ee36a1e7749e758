export const calendar = {
  title: 'Add games to my calendar',
  chooseSquad: 'Choose a squad. You only need to do this once a season.',
  explanation: "Your calendar will show this squad's games, and follow any changes by itself.",
  googleHint:
    'For Google Calendar, send yourself the link. Then, on its website, choose Other calendars and From URL.',
  subscribe: 'Open my calendar',
  shareLink: 'Share the link',
};
