import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { BlockedPerson } from '@/store/api/generated';
import { formatDate } from '@/utils/dates';

import { useUnblockPerson } from './useUnblockPerson';

interface Props {
  person: BlockedPerson;
}

export function BlockedPersonRow({ person }: Props): ReactNode {
  const { unblockPerson, isLoading } = useUnblockPerson();

  return (
    <ListRow
      title={person.name}
      subtitle={`Since ${formatDate(person.createdAt)}`}
      leading={<Avatar name={person.name} />}
      action={
        <Button
          label="Unblock"
          aria-label={`Unblock ${person.name}`}
          variant="outline"
          size="small"
          disabled={isLoading}
          onPress={() => unblockPerson(person)}
        />
      }
    />
  );
}
