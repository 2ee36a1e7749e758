export const privacy = {
  title: 'Your privacy',
  introduction:
    "We keep only what's needed to run the competition. It's encrypted on its way to us, and the association's admin can see it. There are no adverts and no tracking.",
  name: {
    title: 'Your name',
    text: "Seen by your squad, its parents and your referee. It's public on a match you referee or get a card in.",
  },
  email: {
    title: 'Email and membership number',
    text: 'Used to sign you in, approve you and send updates. No other member sees them.',
  },
  phone: { title: 'Phone number', text: "Optional. Seen only by your convenors, or your child's." },
  answers: { title: 'Availability', text: 'Seen by your squad and its parents.' },
  messages: {
    title: 'Messages',
    text: 'Seen by the adults in your squad. We keep a code for this device so that we can notify you.',
  },
  children: {
    title: 'Children',
    text: 'A child\'s name is seen by their squad and referee. Everyone else sees "Junior player". No other member sees their birth year.',
  },
  deletion: {
    title: 'Deleting your data',
    text: 'Ask under Me, and it\'s erased within 30 days. Your messages and cards stay, under "Former member".',
  },
};
