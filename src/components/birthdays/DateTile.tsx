import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles, fonts, OUTLINE_WIDTH, type Tint, useTheme } from '@/theme';

const MONTH_TINTS: Tint[] = ['tintOrange', 'tintViolet', 'tintGreen', 'tintBlue', 'tintYellow'];

/** A page of a tear-off calendar. */
export function DateTile({ date }: { date: Date }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const tint = MONTH_TINTS[date.getMonth() % MONTH_TINTS.length] ?? 'surface';

  return (
    <View style={styles.tile}>
      <View style={[styles.binding, { backgroundColor: colors[tint] }]}>
        <Text
          variant="overline"
          color="text"
          align="center"
          allowFontScaling={false}
          style={styles.month}
        >
          {format(date, 'MMM')}
        </Text>
      </View>
      <Text align="center" allowFontScaling={false} style={styles.day}>
        {date.getDate()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  tile: {
    ...outline,
    width: 44,
    overflow: 'hidden',
    borderRadius: 12,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-3deg' }],
  },
  binding: { borderBottomWidth: OUTLINE_WIDTH, borderColor: colors.outline },
  month: { fontSize: 10 },
  day: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 27 },
}));
