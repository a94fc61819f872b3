import type { ReactNode } from 'react';

import { BirthdayRow } from '@/components/birthdays/BirthdayRow';
import { NextBirthdayCard } from '@/components/birthdays/NextBirthdayCard';
import { ReminderNotice } from '@/components/birthdays/ReminderNotice';
import { useBirthdayGifts } from '@/components/birthdays/useBirthdayGifts';
import { useUpcomingBirthdays } from '@/components/birthdays/useUpcomingBirthdays';
import { ContactList } from '@/components/contacts/ContactList';
import { ContactSheet } from '@/components/contacts/ContactSheet';
import { ImportSheet } from '@/components/contacts/ImportSheet';
import { useContactEditor } from '@/components/contacts/useContactEditor';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useSheet } from '@/hooks/useSheet';
import { getRecipientName } from '@/utils/recipients';

export function BirthdaysScreen(): ReactNode {
  const { birthdays, query } = useUpcomingBirthdays();
  const editor = useContactEditor();
  const gifts = useBirthdayGifts(editor);
  const importSheet = useSheet();
  const hasBirthdays = birthdays !== undefined && birthdays.length > 0;

  function addBirthday(): void {
    editor.open({ title: 'New birthday', requiredDetail: 'birthday' });
  }

  const importButton = (
    <Button label="Import from contacts" variant="outline" onPress={importSheet.open} />
  );
  const emptyState = birthdays ? (
    <EmptyState
      icon="balloon-outline"
      tint="tintOrange"
      title="Never miss a birthday"
      message="Add the dates that matter, and have a Drop waiting on the morning."
      action={
        <>
          <Button label="Add a birthday" icon="add" onPress={addBirthday} />
          {importButton}
        </>
      }
    />
  ) : (
    <QueryFallback query={query} skeleton={<RowsSkeleton heroHeight={180} rowCount={4} />} />
  );

  return (
    <Screen
      layout="list"
      header={
        <Header
          overline="The year ahead"
          title="Birthdays"
          trailing={
            <IconButton icon="add" label="New birthday" tint="surface" onPress={addBirthday} />
          }
        />
      }
    >
      <ContactList
        title="Coming up"
        items={birthdays ?? []}
        renderRow={(upcoming) => (
          <BirthdayRow
            upcoming={upcoming}
            gifts={gifts}
            action={
              <IconButton
                icon="create-outline"
                label={`Edit ${getRecipientName(upcoming)}`}
                color="textSecondary"
                onPress={() => editor.open({ title: 'Edit birthday', contact: upcoming })}
              />
            }
          />
        )}
        header={
          hasBirthdays && (
            <>
              <NextBirthdayCard birthdays={birthdays} gifts={gifts} />
              <ReminderNotice birthdays={birthdays} />
            </>
          )
        }
        footer={hasBirthdays && importButton}
        emptyState={emptyState}
      />
      <ImportSheet {...importSheet.props} />
      <ContactSheet {...editor.props} />
    </Screen>
  );
}
