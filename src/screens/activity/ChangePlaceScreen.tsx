import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { toast } from 'sonner-native';

import { DropLoader } from '@/components/drops/DropLoader';
import { formatGift } from '@/components/drops/dropStatus';
import { PlacePicker } from '@/components/places/PlacePicker';
import { VISITABLE_CATEGORIES } from '@/components/places/categories';
import { getRecipientGuide } from '@/components/places/redemptionGuides';
import { isGift, type Gift } from '@/components/redeem/gift';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Header } from '@/components/ui/Header';
import { useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/types';
import { useMoveDropMutation } from '@/store/api/drops';
import type { PlacePublic } from '@/store/api/generated';
import { formatCentsShort } from '@/utils/money';
import { getCounterpartName } from '@/utils/recipients';

const TITLE = 'Change place';

export function ChangePlaceScreen({ route }: ScreenProps<'ChangePlace'>): ReactNode {
  return (
    <DropLoader
      dropId={route.params.dropId}
      title={TITLE}
      skeleton={<RowsSkeleton heroHeight={150} />}
    >
      {(drop) => isGift(drop) && <NewPlacePicker gift={drop} />}
    </DropLoader>
  );
}

function NewPlacePicker({ gift }: { gift: Gift }): ReactNode {
  const navigation = useNavigation();
  const [moveDrop, moveRequest] = useMoveDropMutation();
  const [newPlace, setNewPlace] = useState<PlacePublic>();
  const confirmationSheet = useSheet();

  function choosePlace(place: PlacePublic): void {
    if (place.id === gift.placeId) {
      navigation.goBack();
      return;
    }
    moveRequest.reset();
    setNewPlace(place);
    confirmationSheet.open();
  }

  async function moveGift(place: PlacePublic): Promise<void> {
    const { error } = await moveDrop({ dropId: gift.id, moveRequest: { placeId: place.id } });
    if (!error) {
      confirmationSheet.close();
      toast.success(`Moved to ${place.name}`);
      navigation.goBack();
    }
  }

  const amount = formatCentsShort(gift.amountCents);
  return (
    <>
      <PlacePicker
        header={<Header overline={formatGift(gift)} title={TITLE} />}
        categories={VISITABLE_CATEGORIES}
        currentPlace={gift.place}
        initialSelection={null}
        getGuide={(place) => getRecipientGuide(place, gift.amountCents)}
        onChoose={choosePlace}
      />
      {newPlace && (
        <ConfirmationSheet
          title={`Move it to ${newPlace.name}?`}
          message={`Your ${amount}, your code and the expiry date stay the same. ${getCounterpartName(gift)} sees that the gift moved, but not where to.`}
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
