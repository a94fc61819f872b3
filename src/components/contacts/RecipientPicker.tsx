import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactNode, useMemo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSheet } from '@/hooks/useSheet';
import type { Person } from '@/services/contacts';
import { useProfile } from '@/session/ProfileContext';
import { createRecipient, getUserRegion, isOwnAddress, parseAddress } from '@/utils/addresses';
import { formatRecipientAddress, type Recipient } from '@/utils/recipients';

import { AddressBookNotice } from './AddressBookNotice';
import { AddressSheet } from './AddressSheet';
import { ContactList } from './ContactList';
import { ContactSearchField } from './ContactSearchField';
import { PersonRow } from './PersonRow';
import { RecentRecipients } from './RecentRecipients';
import { RecipientPrompt } from './RecipientPrompt';
import { TypedRecipientCard } from './TypedRecipientCard';
import { OWN_ADDRESS_MESSAGE } from './contactFields';
import { createRecipientSchema } from './recipientForm';
import { useAddressBook } from './useAddressBook';
import { useRecipientSuggestions } from './useRecipientSuggestions';

interface Props {
  header: ReactNode;
  initialRecipient: Recipient | null;
  onChoose: (recipient: Recipient) => void;
}

export function RecipientPicker({ header, initialRecipient, onChoose }: Props): ReactNode {
  const profile = useProfile();
  const schema = useMemo(() => createRecipientSchema(profile), [profile]);
  const { control, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      address: initialRecipient ? formatRecipientAddress(initialRecipient) : '',
      name: initialRecipient?.name ?? '',
    },
  });
  const { field, fieldState } = useController({ control, name: 'address' });
  const query = field.value;
  const addressBook = useAddressBook();
  const suggestions = useRecipientSuggestions(addressBook, query);
  const addressSheet = useSheet();
  const [selectedPerson, setSelectedPerson] = useState<Person>();

  const parsedAddress = parseAddress(query, getUserRegion(profile));
  const isSelf = parsedAddress !== null && isOwnAddress(parsedAddress, profile);
  const typedAddress = isSelf ? null : parsedAddress;
  const knownName = typedAddress && suggestions.findName(typedAddress);
  const submitTypedRecipient = handleSubmit((recipient) =>
    onChoose({ ...recipient, name: recipient.name ?? knownName }),
  );

  /** Emptying the field also clears the previous address's name and error. */
  function changeQuery(text: string): void {
    if (text === '') {
      reset({ address: '', name: '' });
    } else {
      field.onChange(text);
    }
  }

  function choosePerson(person: Person): void {
    const [address, otherAddress] = person.addresses;
    if (address && !otherAddress) {
      onChoose(createRecipient(person.name, address.value));
    } else {
      setSelectedPerson(person);
      addressSheet.open();
    }
  }

  const listHeader = (
    <>
      <ContactSearchField
        label="Name, phone or email"
        value={query}
        error={isSelf ? OWN_ADDRESS_MESSAGE : fieldState.error?.message}
        enterKeyHint="done"
        onChangeText={changeQuery}
      />
      {typedAddress ? (
        <TypedRecipientCard address={typedAddress}>
          <FormTextField
            control={control}
            name="name"
            label="Their name (optional)"
            placeholder={knownName ?? 'For the card and your list'}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => submitTypedRecipient()}
          />
        </TypedRecipientCard>
      ) : (
        <RecentRecipients
          title="Recent"
          recipients={suggestions.recentRecipients}
          onChoose={({ name, phone, email }) => onChoose({ name, phone, email })}
        />
      )}
      <AddressBookNotice addressBook={addressBook} purpose="pick people from your phone" />
      {addressBook.permission === 'undetermined' && (
        <Notice
          icon="people-outline"
          tint="tintGreen"
          title="Pick from your contacts"
          subtitle="They stay on your phone."
          onPress={addressBook.requestPermission}
        />
      )}
    </>
  );
  const hasSuggestions = suggestions.people.length + suggestions.recentRecipients.length > 0;
  const canContinue = typedAddress !== null || (query !== '' && !hasSuggestions);

  return (
    <Screen
      layout="list"
      header={header}
      footer={
        canContinue && <Button label="Continue" disabled={isSelf} onPress={submitTypedRecipient} />
      }
    >
      <ContactList
        title="Contacts"
        items={suggestions.people}
        renderRow={(person) => <PersonRow person={person} onPress={() => choosePerson(person)} />}
        header={listHeader}
        emptyState={
          !parsedAddress &&
          (query === '' || !hasSuggestions) && (
            <RecipientPrompt query={query} isLoading={suggestions.isLoading} />
          )
        }
      />
      {selectedPerson && (
        <AddressSheet {...addressSheet.props} person={selectedPerson} onChoose={onChoose} />
      )}
    </Screen>
  );
}
