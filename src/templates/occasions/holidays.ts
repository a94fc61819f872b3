import type { Template } from '../types';

export const MERRY_AND_BRIGHT: Template = {
  id: 'merry-and-bright',
  title: 'Merry & bright',
  occasion: 'Holidays',
  cover: {
    paperColor: 'violet',
    headline: 'Happy holidays, {name}!',
    handwriting: 'May it all be merry and bright.',
  },
  note: {
    paperColor: 'blue',
    headline: 'Warmest wishes',
    body: 'Here’s to slow mornings, twinkling lights and second helpings. Having you in my life is one of the best gifts I get.',
    prompts: [{ type: 'photo', prompt: 'A favourite moment from this year' }],
  },
  gift: {
    paperColor: 'green',
    headline: 'No wrapping needed',
    bodies: {
      restaurant: 'Come in from the cold for a feast at {place}, on me.',
      activity: 'There’s a trip to {place} under the tree for you.',
      charity: 'In the spirit of the season, I’ve given to {place} in your name.',
    },
    handwriting: 'With love and good cheer.',
    prompts: [{ type: 'video', prompt: 'A greeting from your home' }],
  },
};

export const NEW_YEAR: Template = {
  id: 'new-year',
  title: 'New year cheers',
  occasion: 'Holidays',
  cover: {
    paperColor: 'yellow',
    headline: 'Happy New Year, {name}!',
    handwriting: 'Here’s to everything ahead.',
  },
  note: {
    paperColor: 'white',
    headline: 'What a year',
    body: 'Thank you for being one of the best parts of it. May the next one bring good health, good luck and great stories.',
    prompts: [{ type: 'photo', prompt: 'Your highlight of the year' }],
  },
  gift: {
    paperColor: 'indigo',
    headline: 'Start it in style',
    bodies: {
      restaurant: 'The first toast of the year is on me, at {place}.',
      activity: 'The first adventure of the year is on me, at {place}.',
      charity: 'The year’s first good deed is a gift to {place}, in your name.',
    },
    handwriting: 'Cheers to you!',
    prompts: [{ type: 'audio', prompt: 'Make a toast' }],
  },
};

export const LIGHT_AND_JOY: Template = {
  id: 'light-and-joy',
  title: 'Light & joy',
  occasion: 'Holidays',
  cover: {
    paperColor: 'orange',
    headline: 'Light and joy to you, {name}',
    handwriting: 'May your celebrations glow.',
  },
  note: {
    paperColor: 'white',
    headline: 'From my home to yours',
    body: 'Wishing you a full table, a bright home and all your favourite people close by. May peace and good fortune follow you all year.',
    prompts: [{ type: 'photo', prompt: 'How you’re celebrating' }],
  },
  gift: {
    paperColor: 'yellow',
    headline: 'A gift for the occasion',
    bodies: {
      restaurant: 'Keep the feast going at {place}, with my love.',
      activity: 'Keep the celebrations going at {place}, with my love.',
      charity: 'To share the light, I’ve given to {place} in your name.',
    },
    handwriting: 'With every good wish.',
    prompts: [{ type: 'audio', prompt: 'A greeting in your own words' }],
  },
};
