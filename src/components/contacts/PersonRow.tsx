import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Chevron } from '@/components/ui/Chevron';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Person } from '@/services/contacts';
import { listAddressValues } from '@/utils/addressBook';
import { formatAddress, isEmailAddress } from '@/utils/addresses';
import { formatImminentDay } from '@/utils/birthdays';
import { formatCount, joinDetails } from '@/utils/text';

/** Below this width, at the default text size, a badge would leave no room for the name. */
const MIN_WIDTH_FOR_BADGE = 375;

function summarizeAddresses(addresses: string[]): string {
  if (addresses.length === 1) {
    return addresses.map(formatAddress).join();
  }
  const emailCount = addresses.filter(isEmailAddress).length;
  const phoneCount = addresses.length - emailCount;
  return joinDetails(
    phoneCount > 0 && formatCount(phoneCount, 'number'),
    emailCount > 0 && formatCount(emailCount, 'email'),
  );
}

interface Props {
  person: Person;
  onPress: () => void;
}

export function PersonRow({ person, onPress }: Props): ReactNode {
  const addresses = listAddressValues(person);
  const title = person.name ?? formatAddress(addresses[0] ?? '');
  const hasChoice = addresses.length > 1;
  const subtitle = person.name || hasChoice ? summarizeAddresses(addresses) : undefined;
  const birthdayDay = person.birthday && formatImminentDay(person.birthday);
  const birthdayLabel = birthdayDay && `Birthday ${birthdayDay}`;

  return (
    <ListRow
      leading={<Avatar name={person.name ?? ''} />}
      title={title}
      subtitle={subtitle}
      aria-label={[title, subtitle, birthdayLabel].filter(Boolean).join(', ')}
      trailing={birthdayLabel ? <BirthdayBadge label={birthdayLabel} /> : hasChoice && <Chevron />}
      onPress={onPress}
    />
  );
}

function BirthdayBadge({ label }: { label: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_BADGE ? (
    <IconTile icon="balloon-outline" tint="tintOrange" size={32} tiltDegrees={4} />
  ) : (
    <Badge label={label} tint="tintOrange" />
  );
}
