export interface HelpEntry {
  question: string;
  answer: string;
}

export const HELP_TOPICS: { title: string; entries: HelpEntry[] }[] = [
  {
    title: 'Sending',
    entries: [
      {
        question: 'Do they need the app already?',
        answer:
          'No. We text or email them a link, and the Drop waits until they sign in with that number or confirm that email.',
      },
      {
        question: 'Can I take a Drop back?',
        answer:
          'Yes, until it’s opened. Find it under Sent in Activity and cancel it. The money goes straight back to your wallet.',
      },
      {
        question: 'What if they never use it?',
        answer:
          'We remind them 30 days and 7 days before it expires. After that, the full amount returns to your wallet.',
      },
    ],
  },
  {
    title: 'Receiving',
    entries: [
      {
        question: 'How do I use my gift?',
        answer:
          'Open the Drop and tap “Redeem at place”. At a partner venue, show the code to the staff. Anywhere else, pay as usual and tap “I’m here”, and the money lands in your wallet. A gift to a charity is donated when you open it.',
      },
      {
        question: 'I can’t find a Drop',
        answer:
          'Tap the link in your invite, and we’ll show you where it was sent. If that’s an email address, confirm it in your profile and the Drop will appear in Your Cards.',
      },
      {
        question: 'The place is closed or too far',
        answer:
          'Tap “Redeem at place” and move the gift to another restaurant or activity. The sender sees that it moved, but not where to.',
      },
    ],
  },
  {
    title: 'Money and your account',
    entries: [
      {
        question: 'Are there any fees?',
        answer: 'None. Adding funds, sending, redeeming and withdrawing are all free.',
      },
      {
        question: 'Why verify my identity?',
        answer:
          'It protects everyone’s money. We ask once, when you first withdraw or go over the daily limit for new accounts. Your document photo is deleted as soon as it’s been reviewed.',
      },
      {
        question: 'How do I get my money out?',
        answer:
          'Tap Withdraw in your Wallet to send it to a linked US bank. Outside the US, request a payout there and our support team will arrange it.',
      },
      {
        question: 'I lost my phone or my number',
        answer:
          'Sign in on another phone, then choose Sign out and “Sign out everywhere” in Settings. If you have a new number, contact support and we’ll move your account to it.',
      },
    ],
  },
];
