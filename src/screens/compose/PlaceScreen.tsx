import type { ReactNode } from 'react';

import { StepHeader } from '@/components/compose/StepHeader';
import { PlacePicker } from '@/components/places/PlacePicker';
import { ALL_CATEGORIES } from '@/components/places/categories';
import { getSenderGuide } from '@/components/places/redemptionGuides';
import { useCompleteStep } from '@/navigation/composeFlow';
import type { ScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';
import { selectDraft } from '@/store/slices/drafts';
import { moveDeliveryToZone } from '@/utils/deliveryZone';
import { getRecipientSubject } from '@/utils/recipients';

export function PlaceScreen({ route }: ScreenProps<'Place'>): ReactNode {
  const draft = useAppSelector((state) => selectDraft(state, route.params.draftId));
  const completeStep = useCompleteStep(route.params, 'Amount');
  const currentPlace = draft?.place ?? null;
  const recipientName = getRecipientSubject(draft?.recipient);

  return (
    <PlacePicker
      header={<StepHeader step="Place" title="Where to?" />}
      categories={ALL_CATEGORIES}
      currentPlace={currentPlace}
      initialSelection={currentPlace}
      getGuide={(place) => getSenderGuide(place, recipientName)}
      onChoose={(place) => completeStep({ place, ...moveDeliveryToZone(draft, place.timeZone) })}
    />
  );
}
