import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { StepHeader } from '@/components/compose/StepHeader';
import { RecentRecipients } from '@/components/contacts/RecentRecipients';
import { TypedRecipientCard } from '@/components/contacts/TypedRecipientCard';
import { createRecipientSchema } from '@/components/contacts/recipientForm';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useCompleteStep } from '@/navigation/composeFlow';
import type { ScreenProps } from '@/navigation/types';
import { useProfile } from '@/session/ProfileContext';
import { useListRecentRecipientsQuery } from '@/store/api/contacts';
import { getUserRegion, parseAddress } from '@/utils/addresses';

export function RecipientScreen({ route }: ScreenProps<'Recipient'>): ReactNode {
  const profile = useProfile();
  const completeStep = useCompleteStep(route.params, 'Place');
  const { data: recentRecipients } = useListRecentRecipientsQuery();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(createRecipientSchema(profile)),
    defaultValues: { address: '', name: '' },
  });
  const { field, fieldState } = useController({ control, name: 'address' });
  const typedAddress = parseAddress(field.value, getUserRegion(profile));
  const submitRecipient = handleSubmit((recipient) => completeStep({ recipient }));

  return (
    <Screen
      header={<StepHeader step="Recipient" title="Who’s it for?" />}
      footer={field.value !== '' && <Button label="Continue" onPress={submitRecipient} />}
    >
      <SearchField
        label="Name, phone or email"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      {typedAddress ? (
        <TypedRecipientCard address={typedAddress}>
          <FormTextField control={control} name="name" label="Their name (optional)" />
        </TypedRecipientCard>
      ) : (
        <RecentRecipients
          title="Recent"
          recipients={recentRecipients?.items}
          onChoose={({ name, phone, email }) => completeStep({ recipient: { name, phone, email } })}
        />
      )}
    </Screen>
  );
}
