import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

const TITLE_VARIANTS = { back: 'title', close: 'heading', root: 'display' } as const;
// A longer title, or one beside a trailing control on a small phone, is set in a smaller size.
const MAX_SHORT_TITLE_LENGTH = 20;
const MAX_COMPACT_TITLE_LENGTH = 12;

interface Props {
  title?: string;
  overline?: string;
  /** `back` and `close` have a button that leaves the screen; `root` has a larger title. */
  variant?: keyof typeof TITLE_VARIANTS;
  trailing?: ReactNode;
  /** Replaces `navigation.goBack`. */
  onBack?: () => void;
}

export function Header({
  title = '',
  overline,
  variant = 'back',
  trailing,
  onBack,
}: Props): ReactNode {
  const navigation = useNavigation();
  const leaveScreen = onBack ?? (() => navigation.goBack());
  const maxLength =
    useIsCompactScreen() && trailing ? MAX_COMPACT_TITLE_LENGTH : MAX_SHORT_TITLE_LENGTH;
  const isTitleLong = variant === 'back' && title.length > maxLength;

  return (
    <View style={styles.header}>
      {variant === 'back' && (
        <IconButton
          icon="arrow-back"
          label="Back"
          tint="surface"
          tiltDegrees={-3}
          onPress={leaveScreen}
        />
      )}
      {variant === 'close' && (
        <IconButton icon="close" label="Close" tint="surface" onPress={leaveScreen} />
      )}
      <View style={styles.text}>
        {overline ? (
          <Text variant="overline" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {overline}
          </Text>
        ) : null}
        {title ? (
          <Text
            role="heading"
            variant={isTitleLong ? 'heading' : TITLE_VARIANTS[variant]}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
