import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

const TAPE_WIDTH = 68;

/** A strip of tape, centred on the top edge of its parent. */
export function Tape(): ReactNode {
  return <View style={useStyles().tape} />;
}

const useStyles = createStyles(({ colors, outline }) => ({
  tape: {
    ...outline,
    position: 'absolute',
    top: -11,
    left: '50%',
    marginLeft: -TAPE_WIDTH / 2,
    width: TAPE_WIDTH,
    height: 20,
    backgroundColor: colors.tintViolet,
    transform: [{ rotate: '3deg' }],
    pointerEvents: 'none',
  },
}));
