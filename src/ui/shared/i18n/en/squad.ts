export const squad = {
  guestTitle: 'See your squad',
  guestMessage: "Sign in to see who's playing and to talk with your squad.",
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
};
