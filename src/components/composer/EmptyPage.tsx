import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Stamp } from '@/components/ui/Stamp';
import { Text } from '@/components/ui/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { spacing } from '@/theme';

interface Props {
  isFirstPage: boolean;
  onWrite: () => void;
  onAddPhoto: () => void;
  onUseTemplate: () => void;
}

export function EmptyPage({ isFirstPage, onWrite, onAddPhoto, onUseTemplate }: Props): ReactNode {
  const isCompact = useIsCompactScreen();
  const firstAction = isFirstPage
    ? ({
        label: 'Start from a template',
        icon: 'color-wand-outline',
        onPress: onUseTemplate,
      } as const)
    : ({ label: 'Share a photo', icon: 'image-outline', onPress: onAddPhoto } as const);

  return (
    <View style={styles.page}>
      {!isCompact && (
        <View aria-hidden style={styles.stamps}>
          <View style={styles.leftStamp}>
            <Stamp icon="image-outline" tint="tintGreen" width={64} />
          </View>
          <View style={styles.middleStamp}>
            <Stamp icon="heart-outline" tint="tintViolet" width={80} />
          </View>
          <View style={styles.rightStamp}>
            <Stamp icon="mic-outline" tint="tintYellow" width={64} />
          </View>
        </View>
      )}
      <View>
        <Text variant="cardHeadline" align="center">
          {isFirstPage ? 'Make their day' : 'A fresh page'}
        </Text>
        <Text variant="handwriting" align="center">
          {isFirstPage ? 'A few words will do.' : 'Room for a memory.'}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button {...firstAction} variant="outline" size="small" />
        <Button
          label="Write a message"
          icon="create-outline"
          variant="outline"
          size="small"
          onPress={onWrite}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', gap: spacing.lg },
  stamps: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: spacing.sm },
  leftStamp: { transform: [{ rotate: '-16deg' }] },
  middleStamp: { zIndex: 1, marginHorizontal: -spacing.sm, transform: [{ rotate: '-6deg' }] },
  rightStamp: { transform: [{ rotate: '8deg' }] },
  actions: { gap: spacing.sm },
});
