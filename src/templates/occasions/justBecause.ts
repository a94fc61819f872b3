import type { Template } from '../types';

export const MY_TREAT: Template = {
  id: 'my-treat',
  title: 'My treat',
  occasion: 'Just because',
  cover: {
    paperColor: 'orange',
    headline: 'This one’s on me, {name}',
    handwriting: 'No occasion. No arguing.',
  },
  note: {
    paperColor: 'white',
    headline: 'Just because',
    body: 'You crossed my mind today and it made me smile. That seemed like a good enough reason.',
    prompts: [{ type: 'gif', prompt: 'Something to make them grin' }],
  },
  gift: {
    paperColor: 'blue',
    headline: 'Today’s special',
    bodies: {
      restaurant: 'Head to {place} and order the thing you really want.',
      activity: 'Head to {place} and make a day of it.',
      charity: 'Today’s treat goes to {place}, with your name on it.',
    },
    handwriting: 'Have a lovely day.',
    prompts: [{ type: 'audio', prompt: 'Tell them what to try' }],
  },
};

export const LITTLE_LIFT: Template = {
  id: 'little-lift',
  title: 'A little lift',
  occasion: 'Just because',
  cover: {
    paperColor: 'blue',
    headline: 'A little lift for you, {name}',
    handwriting: 'Things are looking up.',
  },
  note: {
    paperColor: 'white',
    headline: 'In case you need to hear it',
    body: 'You’re doing better than you think, and you don’t have to do it alone. I’m always cheering for you.',
    prompts: [{ type: 'photo', prompt: 'A photo that will cheer them up' }],
  },
  gift: {
    paperColor: 'orange',
    headline: 'Special delivery',
    bodies: {
      restaurant: 'Good food helps. Let {place} do the cooking.',
      activity: 'A change of scene helps. Try the view from {place}.',
      charity: 'I’ve given {place} a lift too, in your name.',
    },
    handwriting: 'Onwards and upwards!',
    prompts: [{ type: 'audio', prompt: 'A little pep talk' }],
  },
};

export const BETTER_TOGETHER: Template = {
  id: 'better-together',
  title: 'Better together',
  occasion: 'Just because',
  cover: {
    paperColor: 'yellow',
    headline: 'You’re my cup of tea, {name}',
    handwriting: 'Everything’s better with you.',
  },
  note: {
    paperColor: 'white',
    headline: 'The best company',
    body: 'Big plans or no plans at all, time with you is always the best part of my week.',
    prompts: [{ type: 'photo', prompt: 'The two of you' }],
  },
  gift: {
    paperColor: 'green',
    headline: 'Something sweet',
    bodies: {
      restaurant: 'Let’s catch up properly at {place}. I’m paying.',
      activity: 'Let’s make a new memory at {place}. It’s on me.',
      charity: 'I’ve shared a little sweetness with {place}, in your name.',
    },
    handwriting: 'With a big hug.',
    prompts: [{ type: 'drawing', prompt: 'Doodle the two of you' }],
  },
};
