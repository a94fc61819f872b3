import type { ReactNode } from 'react';

import { StepHeader } from '@/components/compose/StepHeader';
import { RecipientPicker } from '@/components/contacts/RecipientPicker';
import { useCompleteStep } from '@/navigation/composeFlow';
import type { ScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';
import { selectDraft } from '@/store/slices/drafts';

export function RecipientScreen({ route }: ScreenProps<'Recipient'>): ReactNode {
  const draft = useAppSelector((state) => selectDraft(state, route.params.draftId));
  const completeStep = useCompleteStep(route.params, 'Place');

  return (
    <RecipientPicker
      header={<StepHeader step="Recipient" title="Who’s it for?" />}
      initialRecipient={draft?.recipient ?? null}
      onChoose={(recipient) => completeStep({ recipient })}
    />
  );
}
