export const lightColors = {
  background: '#EEECFF',
  surface: '#FFFEFB',
  text: '#17151D',
  textSecondary: '#46414F',
  outline: '#17151D',
  divider: '#17151D59',
  skeleton: '#17151D17',
  accent: '#C8F43D',
  onAccent: '#17151D',
  brand: '#5B3CCB',
  success: '#166B41',
  danger: '#B3261E',
  tintViolet: '#BFA7FF',
  tintIndigo: '#D8D5FF',
  tintYellow: '#FFF0A8',
  tintGreen: '#D9FFC5',
  tintOrange: '#FFC8AE',
  tintBlue: '#BCEAF4',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** The colours that a card, tile or badge can be filled with. */
export type Tint = 'surface' | 'accent' | Extract<ColorName, `tint${string}`>;

export const darkColors: Colors = {
  background: '#15131C',
  surface: '#211E2B',
  text: '#F8F6FC',
  textSecondary: '#C6C0D0',
  outline: '#DAD5E6',
  divider: '#DAD5E659',
  skeleton: '#DAD5E621',
  accent: '#C8F43D',
  onAccent: '#17151D',
  brand: '#A891FF',
  success: '#34D399',
  danger: '#F87171',
  tintViolet: '#54418A',
  tintIndigo: '#393452',
  tintYellow: '#51482A',
  tintGreen: '#294738',
  tintOrange: '#593B36',
  tintBlue: '#294650',
};

export function getForegroundColor(tint: Tint): ColorName {
  return tint === 'accent' ? 'onAccent' : 'text';
}
