export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = { tile: 14, control: 16, card: 22, hero: 28, pill: 999 } as const;

export const SCREEN_MARGIN = spacing.xl;
export const OUTLINE_WIDTH = 1.5;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 56;
