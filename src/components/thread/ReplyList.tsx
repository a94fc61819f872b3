import type { FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/session/ProfileContext';
import { SCREEN_MARGIN, spacing } from '@/theme';
import { formatDay, formatTime } from '@/utils/dates';

import { PendingReplyBubble } from './PendingReplyBubble';
import { ReplyBubble } from './ReplyBubble';
import { isStored, type ThreadItem } from './threadItems';

interface Props {
  /** Oldest first. */
  items: ThreadItem[];
  counterpartName: string;
  header: ReactNode;
  onLoadOlder: () => void;
  onReport: (replyId: string) => void;
}

export function ReplyList({
  items,
  counterpartName,
  header,
  onLoadOlder,
  onReport,
}: Props): ReactNode {
  const profile = useProfile();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const newestPendingId = items.findLast((item) => !isStored(item))?.id;

  useEffect(() => {
    if (newestPendingId) {
      void listRef.current?.scrollToEnd();
    }
  }, [newestPendingId]);

  function renderItem({ item, index }: { item: ThreadItem; index: number }): ReactElement {
    if (!isStored(item)) {
      return <PendingReplyBubble reply={item} />;
    }
    const previousItem = items[index - 1];
    const startsDay = !isStored(previousItem) || !isSameDay(previousItem.createdAt, item.createdAt);
    const isOwn = item.authorId === profile.id;
    return (
      <>
        {index === 0 && header}
        {startsDay && (
          <Text variant="captionStrong" color="textSecondary" align="center" style={styles.day}>
            {formatDay(item.createdAt)}
          </Text>
        )}
        <ReplyBubble
          reply={item}
          isOwn={isOwn}
          authorName={isOwn ? 'You' : counterpartName}
          caption={formatTime(item.createdAt)}
        >
          {!isOwn && (
            <IconButton
              icon="ellipsis-horizontal"
              label="Report or block"
              color="textSecondary"
              onPress={() => onReport(item.id)}
            />
          )}
        </ReplyBubble>
      </>
    );
  }

  return (
    <List
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.3,
      }}
      onStartReached={onLoadOlder}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  day: { marginVertical: spacing.sm },
});
