import type { Template } from '../types';

export const MAKE_A_WISH: Template = {
  id: 'make-a-wish',
  title: 'Make a wish',
  occasion: 'Birthday',
  cover: {
    paperColor: 'orange',
    headline: 'Happy birthday, {name}!',
    handwriting: 'Go on, make it a big wish.',
  },
  note: {
    paperColor: 'white',
    headline: 'Another year of you',
    body: 'The world got a whole lot better on the day you turned up. I hope today is full of cake, good company and everything you love.',
    prompts: [{ type: 'photo', prompt: 'A favourite photo of you two' }],
  },
  gift: {
    paperColor: 'yellow',
    headline: 'Now for your present',
    bodies: {
      restaurant: 'Your birthday meal at {place} is on me. Save room for dessert.',
      activity: 'Your birthday outing to {place} is on me. Enjoy every minute.',
      charity: 'For your birthday, I’ve given to {place} in your name.',
    },
    handwriting: 'Here’s to your best year yet!',
    prompts: [{ type: 'audio', prompt: 'Sing Happy Birthday' }],
  },
};

export const PARTY_ANIMAL: Template = {
  id: 'party-animal',
  title: 'Party animal',
  occasion: 'Birthday',
  cover: {
    paperColor: 'yellow',
    headline: 'It’s your birthday, {name}!',
    handwriting: 'Party all day looong.',
  },
  note: {
    paperColor: 'white',
    headline: 'Top dog for the day',
    body: 'Nobody makes an ordinary day feel like a party the way you do. Today it’s your turn to be made a fuss of.',
    prompts: [{ type: 'photo', prompt: 'Their silliest photo' }],
  },
  gift: {
    paperColor: 'orange',
    headline: 'You’ve earned a treat',
    bodies: {
      restaurant: 'Sit. Stay. Order whatever you like at {place}.',
      activity: 'Time to be let off the lead at {place}. It’s on me.',
      charity: 'This year’s treat goes to {place}, in your name.',
    },
    handwriting: 'Never act your age!',
    prompts: [{ type: 'video', prompt: 'Your best birthday dance' }],
  },
};
