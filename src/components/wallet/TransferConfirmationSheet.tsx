import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { boolean, object } from 'zod/mini';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { RequestError } from '@/components/ui/RequestError';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { isRetryableError } from '@/store/api/errors';
import { debitConsentField, legalNameField } from '@/utils/walletFields';

import { DebitConsent } from './DebitConsent';
import type { MethodOption } from './MethodPicker';

const debitSchema = object({ legalName: legalNameField, hasDebitConsent: debitConsentField });
const creditSchema = object({ legalName: legalNameField, hasDebitConsent: boolean() });

interface Props extends SheetControlProps {
  title: string;
  method: MethodOption;
  defaultLegalName: string | null;
  /** Set for a bank top-up, which the user must authorize. */
  debitConsentText?: string;
  onConfirm: (legalName: string) => void;
  isLoading: boolean;
  /** The error of the request that `onConfirm` made. */
  error: unknown;
}

/** Collects the account holder's legal name and, for a debit, their consent. */
export function TransferConfirmationSheet({
  title,
  method,
  defaultLegalName,
  debitConsentText,
  onConfirm,
  isLoading,
  error,
  isOpen,
  onClose,
}: Props): ReactNode {
  const isScreenFocused = useIsFocused();
  const { control, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(debitConsentText ? debitSchema : creditSchema),
    defaultValues: { legalName: defaultLegalName ?? '', hasDebitConsent: false },
  });

  // A consent covers one amount and one account, and both can change while the sheet is closed.
  useEffect(() => setValue('hasDebitConsent', false), [isOpen, setValue]);

  return (
    // The sheet would otherwise cover Identity check. It returns with the screen.
    <Sheet title={title} isOpen={isOpen && isScreenFocused} onClose={onClose}>
      <Notice
        icon={method.icon}
        tint={method.tint}
        title={method.title}
        subtitle={method.subtitle}
      />
      <FormTextField
        control={control}
        name="legalName"
        label="Legal name"
        placeholder="As your bank knows it"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {debitConsentText ? (
        <Controller
          control={control}
          name="hasDebitConsent"
          render={({ field, fieldState }) => (
            <DebitConsent
              text={debitConsentText}
              isChecked={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ) : null}
      <RequestError error={error} />
      <Button
        label={isRetryableError(error) ? 'Retry' : 'Confirm'}
        isLoading={isLoading}
        onPress={handleSubmit(({ legalName }) => onConfirm(legalName))}
      />
    </Sheet>
  );
}
