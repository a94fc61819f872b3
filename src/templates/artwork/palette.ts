import { lightColors } from '@/theme';

/** The theme's tints, and the stronger colours that only illustrations use. */
export const PALETTE = {
  ink: lightColors.outline,
  white: lightColors.surface,
  cream: '#FFF6DD',
  yellow: lightColors.tintYellow,
  gold: '#FFD556',
  peach: lightColors.tintOrange,
  coral: '#FF9273',
  red: '#F25C54',
  pink: '#FFC2D4',
  rose: '#FF86AB',
  lilac: lightColors.tintIndigo,
  violet: lightColors.tintViolet,
  purple: '#7F61E8',
  night: '#3B2D80',
  sky: lightColors.tintBlue,
  aqua: '#8AD6E8',
  sea: '#58B5D0',
  mint: lightColors.tintGreen,
  lime: lightColors.accent,
  leaf: '#8FD97F',
  pine: '#3FA874',
  tan: '#EDB57A',
  brown: '#B06F45',
};

export type ArtColor = keyof typeof PALETTE;
