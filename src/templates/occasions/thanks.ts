import type { Template } from '../types';

export const THANKS_A_BUNCH: Template = {
  id: 'thanks-a-bunch',
  title: 'Thanks a bunch',
  occasion: 'Thanks',
  cover: {
    paperColor: 'green',
    headline: 'Thanks a bunch, {name}!',
    handwriting: 'These never need watering.',
  },
  note: {
    paperColor: 'white',
    headline: 'It meant so much',
    body: 'You didn’t have to, and you did it anyway. I noticed, I’m grateful, and I won’t forget it.',
    prompts: [{ type: 'text', prompt: 'What are you thanking them for?' }],
  },
  gift: {
    paperColor: 'yellow',
    headline: 'Picked for you',
    bodies: {
      restaurant: 'Please have something delicious at {place}, with my thanks.',
      activity: 'Take some time for yourself at {place}, with my thanks.',
      charity: 'I’ve passed your kindness on, with a gift to {place} in your name.',
    },
    handwriting: 'Thank you, truly.',
    prompts: [{ type: 'audio', prompt: 'Say thanks out loud' }],
  },
};

export const YOU_ARE_A_STAR: Template = {
  id: 'you-are-a-star',
  title: 'You’re a star',
  occasion: 'Thanks',
  cover: {
    paperColor: 'violet',
    headline: 'You’re a star, {name}!',
    handwriting: 'Thanks to the moon and back.',
  },
  note: {
    paperColor: 'white',
    headline: 'Out of this world',
    body: 'You showed up when it counted and made it look easy. Everyone should have someone like you in their orbit.',
    prompts: [{ type: 'photo', prompt: 'A photo of them shining' }],
  },
  gift: {
    paperColor: 'indigo',
    headline: 'Your stellar reward',
    bodies: {
      restaurant: 'Even stars need to refuel. Your table at {place} is on me.',
      activity: 'Your next mission is to have a great time at {place}.',
      charity: 'A gift in your name is on its way to brighten things at {place}.',
    },
    handwriting: 'Keep on shining.',
    prompts: [{ type: 'video', prompt: 'A round of applause' }],
  },
};
