import { type ReactNode, useState } from 'react';
import { toast } from 'sonner-native';

import { PlacePicker } from '@/components/places/PlacePicker';
import { VISITABLE_CATEGORIES } from '@/components/places/categories';
import { getRecipientGuide } from '@/components/places/redemptionGuides';
import { isGift } from '@/components/redeem/gift';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/types';
import { useGetDropQuery, useMoveDropMutation } from '@/store/api/drops';
import type { PlacePublic } from '@/store/api/generated';
import { formatCentsShort } from '@/utils/money';
import { getCounterpartName } from '@/utils/recipients';

export function ChangePlaceScreen({ route, navigation }: ScreenProps<'ChangePlace'>): ReactNode {
  const { dropId } = route.params;
  const dropQuery = useGetDropQuery({ dropId });
  const drop = dropQuery.currentData;
  const [moveDrop, moveRequest] = useMoveDropMutation();
  const [newPlace, setNewPlace] = useState<PlacePublic>();
  const confirmationSheet = useSheet();

  function choosePlace(place: PlacePublic): void {
    if (place.id === drop?.placeId) {
      navigation.goBack();
      return;
    }
    moveRequest.reset();
    setNewPlace(place);
    confirmationSheet.open();
  }

  async function moveGift(place: PlacePublic): Promise<void> {
    const { error } = await moveDrop({ dropId, moveRequest: { placeId: place.id } });
    if (!error) {
      confirmationSheet.close();
      toast.success(`Moved to ${place.name}`);
      navigation.goBack();
    }
  }

  if (!isGift(drop)) {
    return (
      <Screen header={<Header title="Change place" />}>
        <QueryFallback query={dropQuery} skeleton={<RowsSkeleton heroHeight={150} />} />
      </Screen>
    );
  }
  const amount = formatCentsShort(drop.amountCents);
  return (
    <>
      <PlacePicker
        header={<Header overline={`${amount} at ${drop.place.name}`} title="Change place" />}
        categories={VISITABLE_CATEGORIES}
        currentPlace={drop.place}
        initialSelection={null}
        getGuide={(place) => getRecipientGuide(place, drop.amountCents)}
        onChoose={choosePlace}
      />
      {newPlace && (
        <ConfirmationSheet
          title={`Move it to ${newPlace.name}?`}
          message={`Your ${amount}, your code and the expiry date stay the same. ${getCounterpartName(drop)} sees that the gift moved, but not where to.`}
          confirmLabel="Move my gift"
          isLoading={moveRequest.isLoading}
          error={moveRequest.error}
          onConfirm={() => moveGift(newPlace)}
          {...confirmationSheet.props}
        />
      )}
    </>
  );
}
