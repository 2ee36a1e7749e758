export const profile = {
  guestTitle: 'Play for a club?',
  noName: 'Add your name',
  account: 'Account',
  roles: { parent: 'Parent', convenor: 'Convenor', referee: 'Referee' },
  details: {
    title: 'Your details',
    edit: 'Edit your details',
    signedInAs: "You're signed in as {{email}}.",
    nameHint: 'This is how your squad sees you.',
  },
  password: {
    set: 'Set a password',
    change: 'Change password',
    instructions: 'A new password signs you out on your other devices.',
    afterReset:
      "Your email is confirmed. To keep your account safe, we've removed the password and club request that were made before that. Please set them again.",
    submit: 'Save password',
    savedTitle: 'Password saved',
    savedMessage: 'Use it the next time you sign in.',
  },
  withdraw: {
    action: 'Withdraw request',
    title: 'Withdraw your request?',
    message: "The club won't be able to approve it. You can ask to join any club afterwards.",
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your games and squad will be removed from this device until you sign in again.',
    unsent_one: "{{count}} change hasn't been sent yet, and will be lost.",
    unsent_other: "{{count}} changes haven't been sent yet, and will be lost.",
  },
};
