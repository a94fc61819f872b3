import type { ReactNode } from 'react';

import { Chevron } from '@/components/ui/Chevron';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Person } from '@/services/contacts';
import { createRecipient, formatAddress } from '@/utils/addresses';
import type { Recipient } from '@/utils/recipients';
import { joinDetails } from '@/utils/text';

import { getChannel } from './channels';

/** Formats "workMobile" as "Work Mobile", and keeps "iPhone". */
function formatLabel(label: string): string {
  return label
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/^[a-z](?![A-Z])/, (letter) => letter.toUpperCase());
}

interface Props extends SheetControlProps {
  person: Person;
  onChoose: (recipient: Recipient) => void;
}

export function AddressSheet({ person, onChoose, ...sheetProps }: Props): ReactNode {
  function chooseAddress(address: string): void {
    sheetProps.onClose();
    onChoose(createRecipient(person.name, address));
  }

  return (
    <Sheet {...sheetProps} title={person.name ?? 'Which one?'}>
      <Text color="textSecondary">Where should we send their Drop?</Text>
      <ListCard>
        {person.addresses.map(({ value, label }) => {
          const channel = getChannel(value);
          return (
            <ListRow
              key={value}
              leading={<IconTile icon={channel.icon} tint={channel.tint} />}
              title={formatAddress(value)}
              subtitle={joinDetails(label && formatLabel(label), channel.label)}
              maxLineCount={0}
              trailing={<Chevron />}
              onPress={() => chooseAddress(value)}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
