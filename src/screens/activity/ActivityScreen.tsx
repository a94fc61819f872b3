import type { ReactNode } from 'react';

import { DropEnvelope } from '@/components/drops/DropEnvelope';
import { EnvelopesSkeleton } from '@/components/skeletons/EnvelopesSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRefetchOnScreenFocus } from '@/hooks/useRefetchOnScreenFocus';
import { useStartDraft } from '@/navigation/composeFlow';
import type { TabScreenProps } from '@/navigation/types';
import { useCountUnreadDropsQuery, useListDropPagesInfiniteQuery } from '@/store/api/drops';
import type { DropStatus } from '@/store/api/generated';

const LISTED_STATUSES: DropStatus[] = [
  'scheduled',
  'sent',
  'opened',
  'redeemed',
  'expired',
  'cancelled',
];

const SEGMENTS = [
  { value: 'sender', label: 'Sent' },
  { value: 'recipient', label: 'Your Cards' },
] as const;

const EMPTY_STATES = {
  sender: {
    icon: 'paper-plane-outline',
    title: 'Nothing sent yet',
    message: 'Pick a person and a place.\nWe’ll tell you when they open it.',
  },
  recipient: {
    icon: 'mail-outline',
    title: 'No cards yet',
    message: 'Drops sent to you land here.\nWhy not send the first one?',
  },
} as const;

export function ActivityScreen({ route, navigation }: TabScreenProps<'Activity'>): ReactNode {
  const role = route.params?.role ?? 'sender';
  const { data: unreadCounts } = useCountUnreadDropsQuery();
  const startDraft = useStartDraft();
  const dropsQuery = useListDropPagesInfiniteQuery({ role, status: LISTED_STATUSES });
  // A redemption sends the sender no live event.
  useRefetchOnScreenFocus(dropsQuery.refetch);

  return (
    <Screen
      layout="list"
      header={
        <>
          <Header
            variant="root"
            overline="Sent and received"
            title="Activity"
            trailing={
              role === 'recipient' && (
                <IconButton
                  icon="map-outline"
                  label="Gift map"
                  tint="tintBlue"
                  tiltDegrees={3}
                  onPress={() => navigation.navigate('GiftMap')}
                />
              )
            }
          />
          <SegmentedControl
            options={SEGMENTS.map((segment) => ({
              ...segment,
              unreadCount: unreadCounts?.[segment.value],
            }))}
            value={role}
            onChange={(newRole) => navigation.setParams({ role: newRole })}
          />
        </>
      }
    >
      <PagedList
        key={role}
        query={dropsQuery}
        renderItem={(drop, index) => (
          <DropEnvelope drop={drop} tiltDegrees={index % 2 ? 0.5 : -0.6} />
        )}
        skeleton={<EnvelopesSkeleton />}
        emptyState={
          <EmptyState
            {...EMPTY_STATES[role]}
            action={<Button label="New Drop" onPress={() => startDraft()} />}
          />
        }
      />
    </Screen>
  );
}
