import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { ScreenProps } from '@/navigation/types';
import { getErrorCode, isRetryableError } from '@/store/api/errors';
import { serializeDraft } from '@/store/drafts/conversion';
import { DraftChangedError, sendDraft } from '@/store/drafts/thunks';
import { useAppDispatch } from '@/store/hooks';
import type { Draft } from '@/store/slices/drafts';
import { getErrorMessage, getMessageForCode } from '@/utils/errorMessages';
import { formatCents } from '@/utils/money';

import type { SendStatus } from './sendStatus';

interface Props {
  draft: Draft;
  status: SendStatus;
}

function isConflictError(error: unknown): boolean {
  return error instanceof DraftChangedError || getErrorCode(error) === 'revision_conflict';
}

function getSendErrorMessage(error: unknown): string {
  if (isConflictError(error)) {
    return getMessageForCode('revision_conflict');
  }
  switch (getErrorCode(error)) {
    case 'invalid_drop_status':
      return 'This Drop had already been sent, so we didn’t send it again.';
    case 'media_not_ready':
      return 'Part of this card is still uploading from your other device.';
    case 'not_found':
      return 'The place or a file in this card is no longer available. Replace it and try again.';
    default:
      return getErrorMessage(error);
  }
}

function getSendLabel({ amountCents, deliverAt, copyReason }: Draft): string {
  const words = [
    deliverAt ? 'Schedule' : 'Send',
    copyReason === 'already_sent' && 'another',
    amountCents && formatCents(amountCents),
  ];
  return words.filter(Boolean).join(' ');
}

export function SendFooter({ draft, status }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<ScreenProps<'Review'>['navigation']>();
  const json = serializeDraft(draft);
  const [submittedJson, setSubmittedJson] = useState<string>();

  const submission = useExclusiveAction(async () => {
    setSubmittedJson(json);
    try {
      const drop = await dispatch(sendDraft(draft));
      navigation.popTo('Tabs', { screen: 'Activity', params: { role: 'sender' } });
      navigation.navigate('SendConfirmation', { dropId: drop.id });
    } catch (error) {
      switch (getErrorCode(error)) {
        case 'identity_required':
          return navigation.navigate('IdentityCheck');
        case 'insufficient_balance':
        case 'negative_balance':
          return navigation.navigate('AddFunds');
        default:
          throw error;
      }
    }
  });
  const isBlocked = status.type === 'blocked';
  // An edit outdates an error, except the one that reports another device's edit.
  const isErrorCurrent = json === submittedJson || isConflictError(submission.error);
  const visibleError = isErrorCurrent && !isBlocked ? submission.error : undefined;
  const canRetry = isRetryableError(visibleError);

  // An unanswered Send may have taken its hold already, which would look like a shortfall.
  if (status.type === 'needs_funds' && !canRetry && !submission.isRunning) {
    const { message, shortfallCents } = status;
    return (
      <>
        <StatusText message={message} />
        <Button
          label="Add funds"
          icon="wallet-outline"
          onPress={() => navigation.navigate('AddFunds', { shortfallCents })}
        />
      </>
    );
  }

  return (
    <>
      {visibleError ? (
        <ErrorText message={getSendErrorMessage(visibleError)} align="center" />
      ) : (
        <StatusText
          message={submission.isRunning ? 'Sealing your card…' : status.message}
          isMuted={status.type === 'ready'}
        />
      )}
      <Button
        label={canRetry ? 'Retry' : getSendLabel(draft)}
        icon={canRetry ? 'refresh-outline' : 'paper-plane-outline'}
        disabled={isBlocked}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );
}

function StatusText({ message, isMuted }: { message: string; isMuted?: boolean }): ReactNode {
  return (
    <Text variant={isMuted ? 'secondary' : 'label'} align="center" aria-live="polite">
      {message}
    </Text>
  );
}
