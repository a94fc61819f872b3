import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRedeemable } from '@/components/drops/dropStatus';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import type { DropDetail } from '@/store/api/generated';
import { spacing } from '@/theme';

import { getOutcomeNotice } from './outcomeNotice';

export function ViewerFooter({ drop }: { drop: DropDetail }): ReactNode {
  const navigation = useNavigation();
  const buttonSize = useIsCompactScreen() ? 'small' : 'regular';
  const outcome = getOutcomeNotice(drop);
  const isRecipient = drop.role === 'recipient';
  const canRedeem = isRecipient && isRedeemable(drop);
  const hasUnreadReply = drop.unreadReplyCount > 0;
  const threadLabel = isRecipient ? 'Thank you' : 'Replies';

  return (
    <>
      {outcome && <Notice {...outcome} />}
      <View style={styles.buttons}>
        {drop.openedAt && (
          <Button
            label={hasUnreadReply ? 'New reply' : threadLabel}
            icon={isRecipient && !hasUnreadReply ? 'heart-outline' : 'chatbubble-outline'}
            variant={canRedeem ? 'outline' : 'accent'}
            size={buttonSize}
            style={styles.button}
            onPress={() => navigation.navigate('Thread', { dropId: drop.id })}
          />
        )}
        {canRedeem && (
          <Button
            label="Redeem at place"
            size={buttonSize}
            style={styles.button}
            onPress={() => navigation.navigate('Redeem', { dropId: drop.id })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons stack when large text leaves no room for both.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
