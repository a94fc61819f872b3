import type { Template } from '../types';

export const GOOD_THINGS_GROW: Template = {
  id: 'good-things-grow',
  title: 'Good things grow',
  occasion: 'Good cause',
  cover: {
    paperColor: 'green',
    headline: 'You make good things grow, {name}',
    handwriting: 'Your kindness takes root.',
  },
  note: {
    paperColor: 'white',
    headline: 'It starts with a seed',
    body: 'You care about people in a way that rubs off on everyone around you. This is a little of that, passed on.',
    prompts: [{ type: 'text', prompt: 'Why did you choose this cause?' }],
  },
  gift: {
    paperColor: 'yellow',
    headline: 'Planted for you',
    bodies: {
      restaurant: 'You look after everyone. Let {place} look after you for once.',
      activity: 'You give so much of your time. Here’s some back, at {place}.',
      charity: 'I’ve made a donation to {place} in your name. May it grow and grow.',
    },
    handwriting: 'Keep on growing.',
    prompts: [{ type: 'drawing', prompt: 'Draw something growing' }],
  },
};

export const WORLD_OF_GOOD: Template = {
  id: 'world-of-good',
  title: 'A world of good',
  occasion: 'Good cause',
  cover: {
    paperColor: 'blue',
    headline: 'You do a world of good, {name}',
    handwriting: 'It’s kinder with you in it.',
  },
  note: {
    paperColor: 'white',
    headline: 'Small things add up',
    body: 'You’ve shown me that one person really can make a difference. I wanted to follow your lead.',
    prompts: [{ type: 'photo', prompt: 'Something you both care about' }],
  },
  gift: {
    paperColor: 'indigo',
    headline: 'In your honour',
    bodies: {
      restaurant: 'Changing the world is hungry work. Have a meal at {place} on me.',
      activity: 'Even heroes get a day off. Spend yours at {place}.',
      charity: 'A donation in your name is going to {place}, to help their work go further.',
    },
    handwriting: 'The world says thanks. Me too.',
    prompts: [{ type: 'video', prompt: 'Tell them why it matters' }],
  },
};
