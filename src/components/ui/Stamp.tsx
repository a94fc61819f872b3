import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, type Tint, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tint?: Tint;
  width?: number;
}

export function Stamp({ icon, tint = 'tintViolet', width = 60 }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.perforation, { width, height: width * 1.2, padding: width / 15 }]}>
      <View style={[styles.picture, { backgroundColor: colors[tint] }]}>
        <Icon name={icon} size={width * 0.45} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  perforation: {
    ...outline,
    borderStyle: 'dashed',
    borderRadius: 4,
    backgroundColor: colors.surface,
    transform: [{ rotate: '4deg' }],
  },
  picture: { ...outline, flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
