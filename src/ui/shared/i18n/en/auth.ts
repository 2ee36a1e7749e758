export const auth = {
  signIn: 'Sign in',
  createAccount: 'Create account',
  tagline: 'Tell your convenor you can play, and keep up with your squad.',
  expired: "You've been signed out. Sign in again, and we'll send anything that was waiting.",
  emailMeCode: 'Email me a code instead',
  forgotPassword: 'Forgot your password? Sign in with a code, then set a new one under Me.',
  confirmEmail: 'Confirm email',
  code: {
    title: 'Check your email',
    instructions: "We've sent a code to {{email}}. It works for 10 minutes.",
    hint: "Use the newest email. If you can't see it, look in your junk mail.",
    wrongEmail: 'Wrong email? Start again',
    sending: 'Sending a code…',
    resend: 'Send a new code',
    resent: "We've sent a new code.",
  },
  joinClub: {
    title: 'Join a club',
    instructions:
      'Choose the club that you or your child play for. The association will check your request.',
    club: 'Club',
    chooseAnother: 'Choose another club',
    clubRequired: 'Choose your club.',
    memberNumber: 'Membership number (optional)',
    memberNumberHint: 'It helps the club find you.',
    submit: 'Ask to join',
    emptyTitle: 'No clubs yet',
    emptyMessage: "The association hasn't added its clubs. You can join one later, under Me.",
  },
  gate: {
    noClubTitle: 'Join your club',
    noClubMessage: 'Choose your club to see your games and your squad.',
    pendingTitle: 'Awaiting club approval',
    pendingMessage:
      "You've asked to join {{club}}. Your squad and games will show once you're approved.",
    unverifiedMessage:
      "You've asked to join {{club}}. Confirm your email so that they can approve you.",
    rejectedTitle: 'Request not approved',
    rejectedMessage:
      "Your request to join {{club}} wasn't approved. Check with the club, then apply again.",
    applyAgain: 'Apply again',
    noSquadTitle: "You're not in a squad yet",
    noSquadMessage:
      "You're a member of {{club}}. The association's admin will add you to a squad: ask your convenor if it takes a while.",
  },
};
