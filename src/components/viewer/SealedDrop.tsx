import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { RequestError } from '@/components/ui/RequestError';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { playSuccessHaptic } from '@/services/haptics';
import { useOpenDropMutation } from '@/store/api/drops';
import type { DropDetail } from '@/store/api/generated';
import { getCounterpartName } from '@/utils/recipients';

import { StillConfetti } from './Confetti';
import { OpeningEnvelope } from './OpeningEnvelope';

interface Props {
  drop: DropDetail;
  isOpening: boolean;
  /** Called when the server has returned the card. */
  onUnsealed: () => void;
  /** Called at the end of the animation that `isOpening` starts. */
  onOpened: () => void;
}

export function SealedDrop({ drop, isOpening, onUnsealed, onOpened }: Props): ReactNode {
  const isCompact = useIsCompactScreen();
  const [openDrop, { isLoading, error }] = useOpenDropMutation();

  async function unsealDrop(): Promise<void> {
    const result = await openDrop({ dropId: drop.id });
    if (!result.error) {
      playSuccessHaptic();
      onUnsealed();
    }
  }

  return (
    <Screen
      backdrop={<StillConfetti />}
      header={<Header variant="close" />}
      footer={
        <>
          <RequestError error={error} />
          <Button label="Open it" isLoading={isLoading} disabled={isOpening} onPress={unsealDrop} />
        </>
      }
    >
      <OpeningEnvelope drop={drop} isOpening={isOpening} onOpened={onOpened}>
        <Text variant="overline" align="center">
          Something for you
        </Text>
        <Text
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          align="center"
          style={styles.title}
        >
          {getCounterpartName(drop)} sent you a Drop
        </Text>
      </OpeningEnvelope>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the word order when the sentence starts with a right-to-left name.
  title: { writingDirection: 'ltr' },
});
