import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CancelDropButton } from '@/components/drops/CancelDropButton';
import { CardSummary } from '@/components/drops/CardSummary';
import { DropLoader } from '@/components/drops/DropLoader';
import { DropTimeline } from '@/components/drops/DropTimeline';
import { InviteActions } from '@/components/drops/InviteActions';
import { ScheduleActions } from '@/components/drops/ScheduleActions';
import { getStatusBadge, isSealed } from '@/components/drops/dropStatus';
import { PlaceMap } from '@/components/maps/PlaceMap';
import { PlaceAddressCard } from '@/components/places/PlaceAddressCard';
import { SafetySheet } from '@/components/safety/SafetySheet';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSheet } from '@/hooks/useSheet';
import { useStartDraft } from '@/navigation/composeFlow';
import type { ScreenProps } from '@/navigation/types';
import type { DropDetail } from '@/store/api/generated';
import { getCounterpartName, getDropRecipient } from '@/utils/recipients';

interface Props {
  drop: DropDetail;
}

export function DropDetailScreen({ route }: ScreenProps<'DropDetail'>): ReactNode {
  return (
    <DropLoader dropId={route.params.dropId} title="Your Drop">
      {(drop, refetch) => <LoadedDrop drop={drop} onRefresh={refetch} />}
    </DropLoader>
  );
}

function LoadedDrop({ drop, onRefresh }: Props & { onRefresh: () => unknown }): ReactNode {
  const navigation = useNavigation();
  const safetySheet = useSheet();
  const isSender = drop.role === 'sender';
  const name = getCounterpartName(drop);

  return (
    <Screen
      header={
        <Header
          overline={isSender ? 'Your Drop for' : 'A Drop from'}
          title={name}
          trailing={<Badge {...getStatusBadge(drop)} />}
        />
      }
      footer={<MainAction drop={drop} />}
      onRefresh={onRefresh}
    >
      <CardSummary drop={drop} />
      {drop.openedAt && (
        <Notice
          icon="chatbubbles-outline"
          tint={drop.unreadReplyCount > 0 ? 'tintGreen' : 'tintYellow'}
          title="Replies"
          subtitle={
            drop.unreadReplyCount > 0
              ? `${drop.unreadReplyCount} unread from ${name}`
              : `You and ${name}`
          }
          onPress={() => navigation.navigate('Thread', { dropId: drop.id })}
        />
      )}
      <DropTimeline drop={drop} />
      {drop.status === 'scheduled' && <ScheduleActions drop={drop} />}
      {drop.status === 'sent' && isSender && <InviteActions drop={drop} />}
      {drop.place && !isSealed(drop) && (
        <>
          <PlaceMap place={drop.place} />
          <PlaceAddressCard place={drop.place} />
        </>
      )}
      {drop.recipientUserId && (
        <Button
          label="Report or block"
          variant="link"
          size="small"
          icon="flag-outline"
          onPress={safetySheet.open}
        />
      )}
      <SafetySheet {...safetySheet.props} drop={drop} />
    </Screen>
  );
}

function MainAction({ drop }: Props): ReactNode {
  const navigation = useNavigation();
  const startDraft = useStartDraft();
  const { id: dropId, status, place, amountCents } = drop;

  if (drop.role === 'sender') {
    return status === 'sent' || status === 'scheduled' ? (
      <CancelDropButton drop={drop} />
    ) : (
      <Button
        label="Send again"
        icon="repeat-outline"
        onPress={() => startDraft({ recipient: getDropRecipient(drop), place, amountCents })}
      />
    );
  }
  if (isSealed(drop)) {
    return (
      <Button
        label="See the envelope"
        onPress={() => navigation.navigate('DropViewer', { dropId }, { pop: true })}
      />
    );
  }
  return status === 'opened' ? (
    <Button label="Redeem at place" onPress={() => navigation.navigate('Redeem', { dropId })} />
  ) : (
    <Button
      label="Thank you"
      icon="heart-outline"
      onPress={() => navigation.navigate('Thread', { dropId })}
    />
  );
}
