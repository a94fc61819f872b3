import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatExpiry } from '@/components/drops/dropStatus';
import { PlaceMap } from '@/components/maps/PlaceMap';
import { PlaceAddressCard } from '@/components/places/PlaceAddressCard';
import { StepList } from '@/components/places/StepList';
import { getRecipientGuide } from '@/components/places/redemptionGuides';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermittedPosition } from '@/hooks/usePermittedPosition';
import { formatCents } from '@/utils/money';
import { getCounterpartName } from '@/utils/recipients';

import { CheckInButton } from './CheckInButton';
import { PayoutNote } from './PayoutNote';
import { RedeemCode } from './RedeemCode';
import { Ticket } from './Ticket';
import { VenueTicket } from './VenueTicket';
import type { Gift } from './gift';

interface Props {
  gift: Gift;
  code: string;
  onRefresh: () => unknown;
}

export function RedeemableGift({ gift, code, onRefresh }: Props): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const position = usePermittedPosition();
  const { place, amountCents, redeemUrl } = gift;
  const checkInTitle = place.category === 'restaurant' ? 'Your table awaits' : 'Go and enjoy it';

  return (
    <Screen
      header={
        <Header
          overline={`From ${getCounterpartName(gift)}`}
          title={redeemUrl ? 'Show this to staff' : checkInTitle}
        />
      }
      footer={!redeemUrl && <CheckInButton gift={gift} code={code} />}
      onRefresh={onRefresh}
    >
      {redeemUrl ? (
        <VenueTicket gift={gift} code={code} url={redeemUrl} />
      ) : (
        <Ticket gift={gift} tint="tintYellow" caption={formatExpiry(gift.expiresAt)}>
          <RedeemCode code={code} />
        </Ticket>
      )}
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          tint="tintIndigo"
          title="You’re offline"
          subtitle={redeemUrl ? 'Your code still works.' : 'You’ll need a connection to check in.'}
        />
      )}
      {!redeemUrl && <StepList steps={getRecipientGuide(place, amountCents).steps} />}
      <PlaceMap place={place} />
      <PlaceAddressCard place={place} position={position} />
      {redeemUrl && (
        <Section title="Staff can’t scan it?">
          <Text variant="secondary">
            Pay as usual and check in instead: {formatCents(amountCents)} goes to your wallet.
          </Text>
          <CheckInButton gift={gift} code={code} variant="outline" />
        </Section>
      )}
      <PayoutNote />
      <Notice
        icon="swap-horizontal-outline"
        tint="surface"
        title="Change place"
        subtitle="Closed or too far? Take your gift somewhere else."
        onPress={() => navigation.navigate('ChangePlace', { dropId: gift.id })}
      />
      <Text variant="caption" align="center">
        Checking in reads your location once. We never store it or tell {getCounterpartName(gift)}{' '}
        where you are.
      </Text>
    </Screen>
  );
}
