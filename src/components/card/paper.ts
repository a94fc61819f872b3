import type { PaperColor } from '@/store/api/generated';
import { lightColors } from '@/theme';

export const PAPER_COLORS: Record<PaperColor, string> = {
  white: lightColors.surface,
  yellow: lightColors.tintYellow,
  orange: lightColors.tintOrange,
  green: lightColors.tintGreen,
  blue: lightColors.tintBlue,
  indigo: lightColors.tintIndigo,
  violet: lightColors.tintViolet,
};

export function getPaperFill(paperColor: PaperColor | null | undefined): string {
  return PAPER_COLORS[paperColor ?? 'white'];
}
