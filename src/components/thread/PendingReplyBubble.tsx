import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUpload } from '@/hooks/useUpload';
import { useAppDispatch } from '@/store/hooks';
import { discardReply, retryReply } from '@/store/replies/thunks';
import type { PendingReply } from '@/store/slices/replies';
import { spacing } from '@/theme';
import { formatPercent } from '@/utils/text';

import { ReplyBubble } from './ReplyBubble';

interface Props {
  reply: PendingReply;
}

export function PendingReplyBubble({ reply }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const upload = useUpload(reply.mediaId ?? '');
  const failureMessage = reply.failureMessage ?? upload.failureMessage;

  function getCaption(): string {
    if (failureMessage) {
      return 'Not sent';
    }
    if (!isOnline) {
      return 'Waiting for a connection';
    }
    return upload.state === 'done' ? 'Sending…' : `Sending… ${formatPercent(upload.progress)}`;
  }

  return (
    <>
      <ReplyBubble reply={reply} isOwn authorName="You" caption={getCaption()} />
      {failureMessage && (
        <View style={styles.failure}>
          <ErrorText message={failureMessage} />
          <View style={styles.actions}>
            <Button
              label="Delete"
              variant="link"
              size="small"
              onPress={() => dispatch(discardReply(reply))}
            />
            {(upload.state === 'done' || upload.canRetry) && (
              <Button
                label="Retry"
                variant="outline"
                size="small"
                icon="refresh"
                onPress={() => dispatch(retryReply(reply))}
              />
            )}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: {
    alignItems: 'flex-end',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    marginBottom: spacing.md,
  },
  actions: { flexDirection: 'row' },
});
