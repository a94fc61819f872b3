import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, lightColors, radii } from '@/theme';

const WINDOW_HEIGHT_FRACTION = 0.55;

/** The box of the viewfinder and of its result, which therefore have the same size. */
export function CameraFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return <View style={[styles.frame, { height }]}>{children}</View>;
}

const useStyles = createStyles(({ outline }) => ({
  frame: {
    ...outline,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: lightColors.text,
  },
}));
