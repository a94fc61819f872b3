import { type RouteProp, useFocusEffect } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';

import { MissingDraftScreen } from '@/screens/compose/MissingDraftScreen';
import { selectSyncRecord } from '@/store/drafts/selectors';
import { saveDrafts } from '@/store/drafts/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDraft } from '@/store/slices/drafts';

import type { RootStackParamList } from './types';

interface Props extends PropsWithChildren {
  draftId: string;
}

/** Saves when the user leaves a compose screen, and replaces that screen if its draft is gone. */
function DraftBoundary({ draftId, children }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const dropId = useAppSelector(
    (state) => selectDraft(state, draftId) && selectSyncRecord(state, draftId).dropId,
  );
  const [lastDropId, setLastDropId] = useState(draftId);
  if (dropId && dropId !== lastDropId) {
    setLastDropId(dropId);
  }

  useFocusEffect(useCallback(() => () => void dispatch(saveDrafts()), [dispatch]));

  return dropId ? children : <MissingDraftScreen dropId={lastDropId} />;
}

interface LayoutProps {
  route: RouteProp<RootStackParamList>;
  children: ReactElement;
}

/** The stack's `screenLayout`. */
export function wrapComposeScreen({ route: { params }, children }: LayoutProps): ReactElement {
  return params && 'draftId' in params ? (
    <DraftBoundary draftId={params.draftId}>{children}</DraftBoundary>
  ) : (
    children
  );
}
