import { useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '@/store/hooks';
import { addDraft, createDraft, type DraftContent, updateDraft } from '@/store/slices/drafts';

import type { ComposeParams } from './types';

export const COMPOSE_STEPS = ['Recipient', 'Place', 'Amount', 'Composer', 'Review'] as const;

export type ComposeStep = (typeof COMPOSE_STEPS)[number];

export function getFirstIncompleteStep(content: DraftContent): ComposeStep {
  if (!content.recipient) {
    return 'Recipient';
  }
  if (!content.place) {
    return 'Place';
  }
  return content.amountCents ? 'Composer' : 'Amount';
}

/** Returns a function that creates a draft and opens the first step that `content` leaves open. */
export function useStartDraft(): (content?: Partial<DraftContent>) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return (content) => {
    const draft = createDraft(content);
    dispatch(addDraft(draft));
    navigation.navigate(getFirstIncompleteStep(draft), { draftId: draft.id });
  };
}

/** Returns a function that saves a step's `changes`, then opens `nextStep` or returns to Review. */
export function useCompleteStep(
  { draftId, returnsToReview }: ComposeParams,
  nextStep: ComposeStep,
): (changes: Partial<DraftContent>) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return (changes) => {
    dispatch(updateDraft(draftId, changes));
    if (returnsToReview) {
      navigation.goBack();
    } else {
      navigation.navigate(nextStep, { draftId });
    }
  };
}
