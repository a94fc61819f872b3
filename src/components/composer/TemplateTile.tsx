import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPaperFill } from '@/components/card/paper';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findArtwork } from '@/templates/artwork';
import { getArtworkId, type Template, TEMPLATE_PAGE_NAMES } from '@/templates/types';
import { lightTheme, radii, spacing, ThemeContext } from '@/theme';
import { formatCount } from '@/utils/text';

export const TILE_MARGIN = 6;

const PAGE_COUNT_LABEL = formatCount(TEMPLATE_PAGE_NAMES.length, 'page');

interface Props {
  template: Template;
  tiltDegrees: number;
  onPress: () => void;
}

export function TemplateTile({ template, tiltDegrees, onPress }: Props): ReactNode {
  const appearance = {
    backgroundColor: getPaperFill(template.cover.paperColor),
    transform: [{ rotate: `${tiltDegrees}deg` }],
  };

  return (
    <ThemeContext value={lightTheme}>
      <Touchable
        aria-label={`${template.title}, ${template.occasion}, ${PAGE_COUNT_LABEL}`}
        onPress={onPress}
        style={[styles.tile, appearance]}
      >
        <View style={styles.text}>
          <Text variant="cardHeadline" align="center" style={styles.title}>
            {template.title}
          </Text>
          <Text variant="overline" align="center">
            {PAGE_COUNT_LABEL}
          </Text>
        </View>
        {findArtwork(getArtworkId(template.id, 'cover'))?.footer}
      </Touchable>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...lightTheme.outline,
    flexGrow: 1,
    margin: TILE_MARGIN,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  text: { flexGrow: 1, minHeight: 92, justifyContent: 'center', gap: 2, padding: spacing.sm },
  title: { fontSize: 20, lineHeight: 24 },
});
