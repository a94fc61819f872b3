import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { UpcomingBirthday } from '@/components/birthdays/upcomingBirthdays';
import { Chevron } from '@/components/ui/Chevron';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { formatDay } from '@/utils/dates';
import { getRecipientShortName } from '@/utils/recipients';

/** Links to Birthdays in place of BirthdaysSection. */
export function BirthdaysLink({ next }: { next: UpcomingBirthday | undefined }): ReactNode {
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="balloon-outline" tint="tintOrange" tiltDegrees={3} />}
        title="Birthdays"
        subtitle={
          next
            ? `Next on ${formatDay(next.date)}: ${getRecipientShortName(next)}`
            : 'Never miss one again.'
        }
        trailing={<Chevron />}
        onPress={() => navigation.navigate('Birthdays')}
      />
    </ListCard>
  );
}
