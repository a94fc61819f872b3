import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DeliveryTimeSheet } from '@/components/delivery/DeliveryTimeSheet';
import { CATEGORIES } from '@/components/places/categories';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useSheet } from '@/hooks/useSheet';
import type { WalletSummary } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { type Draft, updateDraft } from '@/store/slices/drafts';
import { type DeliveryFields, formatInTimeZone } from '@/utils/deliveryTime';
import { formatCents } from '@/utils/money';
import { describeRedemptionRoute } from '@/utils/places';
import { formatRecipientAddress, getRecipientName, getRecipientSubject } from '@/utils/recipients';
import { joinDetails } from '@/utils/text';
import { formatTimeZone, resolveTimeZone } from '@/utils/timeZones';

const NO_PLACE = { icon: 'location-outline', tint: 'tintYellow' } as const;

interface RowText {
  title: string;
  subtitle: string;
}

function describeRecipient({ recipient }: Draft): RowText {
  if (!recipient) {
    return { title: 'Who’s it for?', subtitle: 'Choose a person' };
  }
  const channel = recipient.phone ? 'We’ll text them a link' : 'We’ll email them a link';
  return {
    title: getRecipientName(recipient),
    subtitle: recipient.name ? formatRecipientAddress(recipient) : channel,
  };
}

function describePlace({ place, recipient }: Draft): RowText {
  if (!place) {
    return { title: 'Where to?', subtitle: 'Choose a place' };
  }
  const name = getRecipientSubject(recipient);
  return { title: place.name, subtitle: describeRedemptionRoute(place, name) };
}

function describeAmount({ amountCents }: Draft, wallet: WalletSummary | undefined): RowText {
  if (!amountCents) {
    return { title: 'How much?', subtitle: 'Choose an amount' };
  }
  const remainder =
    wallet &&
    wallet.balanceCents >= amountCents &&
    `${formatCents(wallet.balanceCents - amountCents)} left in your wallet`;
  return { title: formatCents(amountCents), subtitle: joinDetails('No fee', remainder) };
}

function describeDelivery({ deliverAt, deliverTimeZone }: Draft): RowText {
  if (!deliverAt) {
    return { title: 'Deliver now', subtitle: 'Or pick a day and time' };
  }
  const timeZone = resolveTimeZone(deliverTimeZone);
  return {
    title: formatInTimeZone(Date.parse(deliverAt), timeZone),
    subtitle: joinDetails(formatTimeZone(timeZone), 'Paid today'),
  };
}

interface Props {
  draft: Draft;
  wallet: WalletSummary | undefined;
}

export function GiftDetails({ draft, wallet }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const deliverySheet = useSheet();
  const { icon, tint } = draft.place ? CATEGORIES[draft.place.category] : NO_PLACE;

  function openStep(step: 'Recipient' | 'Place' | 'Amount'): void {
    navigation.navigate(step, { draftId: draft.id, returnsToReview: true });
  }

  function setDelivery(delivery: DeliveryFields): void {
    dispatch(updateDraft(draft.id, delivery));
    deliverySheet.close();
  }

  return (
    <>
      <ListCard>
        <EditableRow
          {...describeRecipient(draft)}
          fieldName="recipient"
          leading={<Avatar name={draft.recipient?.name ?? ''} />}
          onPress={() => openStep('Recipient')}
        />
        <EditableRow
          {...describePlace(draft)}
          fieldName="place"
          leading={<IconTile icon={icon} tint={tint} />}
          onPress={() => openStep('Place')}
        />
        <EditableRow
          {...describeAmount(draft, wallet)}
          fieldName="amount"
          leading={<IconTile icon="wallet-outline" tint="tintGreen" />}
          onPress={() => openStep('Amount')}
        />
        <EditableRow
          {...describeDelivery(draft)}
          fieldName="delivery"
          leading={<IconTile icon="calendar-outline" tint="tintBlue" />}
          onPress={deliverySheet.open}
        />
      </ListCard>
      <DeliveryTimeSheet
        {...deliverySheet.props}
        delivery={draft}
        placeTimeZone={draft.place?.timeZone}
        onConfirm={setDelivery}
        onClear={() => setDelivery({ deliverAt: null, deliverTimeZone: null })}
      />
    </>
  );
}

interface RowProps extends RowText {
  fieldName: string;
  leading: ReactNode;
  onPress: () => void;
}

function EditableRow({ fieldName, ...rowProps }: RowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      aria-label={`Change ${fieldName}: ${rowProps.title}, ${rowProps.subtitle}`}
      maxLineCount={0}
      trailing={<Icon name="pencil" size={20} />}
    />
  );
}
