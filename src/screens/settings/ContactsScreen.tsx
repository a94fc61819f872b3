import { type ReactNode, useState } from 'react';

import { ContactList } from '@/components/contacts/ContactList';
import { ContactSearchField } from '@/components/contacts/ContactSearchField';
import { ContactSheet } from '@/components/contacts/ContactSheet';
import { ImportCard } from '@/components/contacts/ImportCard';
import { ImportSheet } from '@/components/contacts/ImportSheet';
import { PersonRow } from '@/components/contacts/PersonRow';
import { useContactEditor } from '@/components/contacts/useContactEditor';
import { useContactSearch } from '@/components/contacts/useContactSearch';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useSheet } from '@/hooks/useSheet';
import { useListAllContactsQuery } from '@/store/api/contacts';
import { convertContactToPerson } from '@/utils/addressBook';
import { listAddresses } from '@/utils/addresses';
import { formatCount } from '@/utils/text';

export function ContactsScreen(): ReactNode {
  const contactsQuery = useListAllContactsQuery();
  const contacts = contactsQuery.data;
  const [searchQuery, setSearchQuery] = useState('');
  const matches = useContactSearch(contacts, listAddresses, searchQuery);
  const editor = useContactEditor();
  const importSheet = useSheet();

  function addContact(): void {
    editor.open({ title: 'New contact', requiredDetail: 'address' });
  }

  function renderEmptyState(): ReactNode {
    if (!contacts) {
      return <QueryFallback query={contactsQuery} skeleton={<RowsSkeleton rowCount={6} />} />;
    }
    return contacts.length > 0 ? (
      <EmptyState
        icon="search-outline"
        title="No match"
        message="Try another name, number or email."
      />
    ) : (
      <EmptyState
        icon="people-outline"
        title="Keep your people close"
        message="Saved contacts follow you to any phone, birthdays and all."
        action={
          <>
            <Button label="Import from your phone" onPress={importSheet.open} />
            <Button label="Add someone" variant="outline" onPress={addContact} />
          </>
        }
      />
    );
  }

  return (
    <Screen
      layout="list"
      header={
        <Header
          overline="Your account"
          title="Contacts"
          trailing={
            <IconButton icon="add" label="New contact" tint="surface" onPress={addContact} />
          }
        />
      }
    >
      <ContactList
        title={formatCount(matches.length, 'contact')}
        items={matches}
        renderRow={(contact) => (
          <PersonRow
            person={convertContactToPerson(contact)}
            onPress={() => editor.open({ title: 'Edit contact', contact })}
          />
        )}
        header={
          contacts?.length ? (
            <>
              <ContactSearchField
                label="Search contacts"
                value={searchQuery}
                onChangeText={setSearchQuery}
              />
              {searchQuery === '' && <ImportCard contacts={contacts} onImport={importSheet.open} />}
            </>
          ) : null
        }
        emptyState={renderEmptyState()}
      />
      <ImportSheet {...importSheet.props} />
      <ContactSheet {...editor.props} />
    </Screen>
  );
}
