export const squad = {
  guestTitle: 'See your squad',
  guestMessage: "Sign in to see who's playing and to talk with your squad.",
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  chooseGame: 'Choose a game',
  moreNeeded: '{{shortfall}} more needed',
  enoughPlayers: 'Enough for a side',
  pickSquad: 'Pick squad · {{pickedCount}}',
  pickedCount: '{{pickedCount}} picked',
  pick: 'Pick {{name}}',
  call: 'Call {{name}}',
};
