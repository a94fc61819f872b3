import { MAKE_A_WISH, PARTY_ANIMAL } from './occasions/birthday';
import { GOOD_THINGS_GROW, WORLD_OF_GOOD } from './occasions/goodCause';
import { LIGHT_AND_JOY, MERRY_AND_BRIGHT, NEW_YEAR } from './occasions/holidays';
import { BETTER_TOGETHER, LITTLE_LIFT, MY_TREAT } from './occasions/justBecause';
import { SAME_MOON, WISH_YOU_WERE_HERE } from './occasions/missYou';
import { THANKS_A_BUNCH, YOU_ARE_A_STAR } from './occasions/thanks';
import type { Template } from './types';

/** In display order, which mixes the occasions and the paper colours. */
export const TEMPLATES: Template[] = [
  MAKE_A_WISH,
  WISH_YOU_WERE_HERE,
  THANKS_A_BUNCH,
  MERRY_AND_BRIGHT,
  PARTY_ANIMAL,
  SAME_MOON,
  MY_TREAT,
  GOOD_THINGS_GROW,
  YOU_ARE_A_STAR,
  BETTER_TOGETHER,
  WORLD_OF_GOOD,
  LIGHT_AND_JOY,
  NEW_YEAR,
  LITTLE_LIFT,
];
