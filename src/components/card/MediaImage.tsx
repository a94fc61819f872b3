import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles, spacing, useTheme } from '@/theme';

interface Props {
  source: ImageSource | null;
  /** What the image is, such as "Photo". Without it the image is decorative and has no Retry. */
  label?: string;
  contentFit?: ImageProps['contentFit'];
  isAnimated?: boolean;
}

/** An image that fills its parent, with loading and failure states. */
export function MediaImage({
  source,
  label,
  contentFit = 'cover',
  isAnimated = false,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [hasLoaded, setHasLoaded] = useState(false);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === source?.uri) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.status]}>
        <View style={styles.failureMessage}>
          <Icon name="cloud-offline-outline" color="textSecondary" />
          {label && (
            <Text variant="secondary" align="center">
              {label} didn’t load
            </Text>
          )}
        </View>
        {label && (
          <Button label="Retry" variant="outline" size="small" onPress={() => setFailedUri(null)} />
        )}
      </View>
    );
  }

  return (
    <>
      {!hasLoaded && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.status]}>
          {label && <ActivityIndicator color={colors.textSecondary} />}
        </View>
      )}
      <Image
        source={source}
        accessible={Boolean(label)}
        accessibilityLabel={label}
        contentFit={contentFit}
        cachePolicy="memory-disk"
        autoplay={isAnimated}
        onLoad={() => setHasLoaded(true)}
        onError={() => setFailedUri(source?.uri ?? null)}
        style={[StyleSheet.absoluteFill, styles.image]}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  status: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.skeleton,
  },
  failureMessage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  image: { pointerEvents: 'none' },
}));
