import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BirthdayRow } from '@/components/birthdays/BirthdayRow';
import type { UpcomingBirthday } from '@/components/birthdays/upcomingBirthdays';
import { useBirthdayGifts } from '@/components/birthdays/useBirthdayGifts';
import { ContactSheet } from '@/components/contacts/ContactSheet';
import { useContactEditor } from '@/components/contacts/useContactEditor';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';

export function BirthdaysSection({ birthdays }: { birthdays: UpcomingBirthday[] }): ReactNode {
  const navigation = useNavigation();
  const editor = useContactEditor();
  const gifts = useBirthdayGifts(editor);

  return (
    <Section title="Birthdays">
      <ListCard>
        {birthdays.map((upcoming) => (
          <BirthdayRow
            key={upcoming.id}
            upcoming={upcoming}
            gifts={gifts}
            trailing={
              gifts.findDrop(upcoming) ? (
                <Icon name="checkmark-circle" color="success" />
              ) : (
                <Icon name="gift-outline" />
              )
            }
          />
        ))}
        <Button
          label="All birthdays"
          variant="link"
          size="small"
          onPress={() => navigation.navigate('Birthdays')}
        />
      </ListCard>
      <ContactSheet {...editor.props} />
    </Section>
  );
}
