import type { Template } from '../types';

export const WISH_YOU_WERE_HERE: Template = {
  id: 'wish-you-were-here',
  title: 'Wish you were here',
  occasion: 'Miss you',
  cover: {
    paperColor: 'blue',
    headline: 'Wish you were here, {name}',
    handwriting: 'I’ve saved you a seat.',
  },
  note: {
    paperColor: 'white',
    headline: 'A message in a bottle',
    body: 'I keep seeing things that would make you laugh, and turning round to tell you. It’s just not the same without you.',
    prompts: [{ type: 'photo', prompt: 'The view from where you are' }],
  },
  gift: {
    paperColor: 'yellow',
    headline: 'Until next time',
    bodies: {
      restaurant: 'Have a meal at {place} and pretend I’m there stealing a bite.',
      activity: 'Go to {place} for both of us, then tell me everything.',
      charity: 'I’ve sent a little love to {place}, in your name.',
    },
    handwriting: 'See you soon, I hope.',
    prompts: [{ type: 'audio', prompt: 'Let them hear your voice' }],
  },
};

export const SAME_MOON: Template = {
  id: 'same-moon',
  title: 'Same moon',
  occasion: 'Miss you',
  cover: {
    paperColor: 'indigo',
    headline: 'I miss you, {name}',
    handwriting: 'We still share the same moon.',
  },
  note: {
    paperColor: 'white',
    headline: 'Across the miles',
    body: 'However many miles there are between us, you’re still the first person I want to tell things to.',
    prompts: [{ type: 'photo', prompt: 'The last time you were together' }],
  },
  gift: {
    paperColor: 'blue',
    headline: 'Something from me to you',
    bodies: {
      restaurant: 'I can’t be across the table, but dinner at {place} is still on me.',
      activity: 'I can’t come along this time, but {place} is still on me.',
      charity: 'I was thinking of you, so I gave to {place} in your name.',
    },
    handwriting: 'Counting the days.',
    prompts: [{ type: 'audio', prompt: 'Say goodnight' }],
  },
};
