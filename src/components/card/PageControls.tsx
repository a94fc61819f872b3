import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { createStyles, radii, spacing } from '@/theme';

interface Props {
  pageIndex: number;
  pageCount: number;
  onSelect: (pageIndex: number) => void;
}

export function PageControls({ pageIndex, pageCount, onSelect }: Props): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label="Previous page"
        disabled={pageIndex === 0}
        onPress={() => onSelect(pageIndex - 1)}
      />
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
        style={styles.dots}
      >
        {Array.from({ length: pageCount }, (_, index) => (
          <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next page"
        disabled={pageIndex === pageCount - 1}
        onPress={() => onSelect(pageIndex + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  dots: { flexDirection: 'row', gap: 6 },
  dot: {
    ...outline,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  currentDot: { width: 24, backgroundColor: colors.outline },
}));
