import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { DropLoader } from '@/components/drops/DropLoader';
import { formatGift, getStatusBadge } from '@/components/drops/dropStatus';
import { SafetySheet } from '@/components/safety/SafetySheet';
import { ThreadSkeleton } from '@/components/skeletons/ThreadSkeleton';
import { ReplyComposer } from '@/components/thread/ReplyComposer';
import { ReplyList } from '@/components/thread/ReplyList';
import { listThreadItems } from '@/components/thread/threadItems';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/types';
import type { DropDetail } from '@/store/api/generated';
import { useListReplyPagesInfiniteQuery, useMarkRepliesReadMutation } from '@/store/api/replies';
import { useAppSelector } from '@/store/hooks';
import { selectIsLocked } from '@/store/slices/lock';
import { selectPendingReplies } from '@/store/slices/replies';
import { getCounterpartName } from '@/utils/recipients';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  return (
    <DropLoader dropId={route.params.dropId} title="Replies">
      {(drop) => <Thread drop={drop} />}
    </DropLoader>
  );
}

function Thread({ drop }: { drop: DropDetail }): ReactNode {
  const { id: dropId, unreadReplyCount } = drop;
  const isSender = drop.role === 'sender';
  const name = getCounterpartName(drop);
  const isFocused = useIsFocused();
  const isLocked = useAppSelector(selectIsLocked);
  const safetySheet = useSheet();
  const [reportedReplyId, setReportedReplyId] = useState<string>();
  const repliesQuery = useListReplyPagesInfiniteQuery({ dropId });
  const pendingReplies = useAppSelector(selectPendingReplies);
  const [markRepliesRead] = useMarkRepliesReadMutation();

  const pages = repliesQuery.currentData?.pages;
  const items = useMemo(
    () =>
      listThreadItems(
        pages ?? [],
        pendingReplies.filter((reply) => reply.dropId === dropId),
      ),
    [dropId, pages, pendingReplies],
  );

  const isReading = isFocused && !isLocked && repliesQuery.isSuccess;
  useEffect(() => {
    if (isReading && unreadReplyCount > 0) {
      void markRepliesRead({ dropId });
    }
    // `pages` repeats the request for a reply that arrives before the count has been refetched.
  }, [dropId, isReading, markRepliesRead, pages, unreadReplyCount]);

  function loadOlderReplies(): void {
    if (repliesQuery.hasNextPage) {
      void repliesQuery.fetchNextPage();
    }
  }

  function reportReply(replyId: string): void {
    setReportedReplyId(replyId);
    safetySheet.open();
  }

  const listHeader = repliesQuery.hasNextPage ? (
    <Button
      label="Earlier replies"
      variant="link"
      size="small"
      isLoading={repliesQuery.isFetchingNextPage}
      onPress={loadOlderReplies}
    />
  ) : (
    <Text variant="overline" align="center">
      {isSender ? `${name} opened your Drop` : `You opened ${name}’s Drop`}
    </Text>
  );
  const fallback = pages ? (
    <EmptyState
      icon="heart-outline"
      title={isSender ? 'No replies yet' : 'Say thank you'}
      message={`Send ${name} a few words, a voice message or a video.`}
    />
  ) : (
    <QueryFallback query={repliesQuery} skeleton={<ThreadSkeleton />} />
  );

  return (
    <Screen
      layout={items.length > 0 ? 'list' : 'scroll'}
      header={
        <Header
          overline={formatGift(drop)}
          title={name}
          trailing={<Badge {...getStatusBadge(drop)} />}
        />
      }
      footer={<ReplyComposer dropId={dropId} suggestsThanks={!isSender && items.length === 0} />}
    >
      {items.length > 0 ? (
        <ReplyList
          items={items}
          counterpartName={name}
          header={listHeader}
          onLoadOlder={loadOlderReplies}
          onReport={reportReply}
        />
      ) : (
        fallback
      )}
      <SafetySheet {...safetySheet.props} drop={drop} replyId={reportedReplyId} />
    </Screen>
  );
}
