import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { formatBirthday, formatCountdown, formatNewAge } from '@/utils/birthdays';
import { getRecipientName } from '@/utils/recipients';
import { joinDetails } from '@/utils/text';

import { DateTile } from './DateTile';
import type { UpcomingBirthday } from './upcomingBirthdays';
import type { BirthdayGifts } from './useBirthdayGifts';

interface Props extends Pick<ListRowProps, 'trailing' | 'action'> {
  upcoming: UpcomingBirthday;
  gifts: BirthdayGifts;
}

export function BirthdayRow({ upcoming, gifts, ...rowProps }: Props): ReactNode {
  const { birthday, date } = upcoming;
  const name = getRecipientName(upcoming);
  const drop = gifts.findDrop(upcoming);
  const dropStatus = drop && (drop.status === 'scheduled' ? 'Drop scheduled' : 'Drop sent');
  const subtitle = joinDetails(formatCountdown(date), dropStatus ?? formatNewAge(birthday, date));

  return (
    <ListRow
      leading={<DateTile date={date} />}
      title={name}
      subtitle={subtitle}
      aria-label={`Birthday Drop for ${name}, ${formatBirthday(birthday)}, ${subtitle}`}
      onPress={() => gifts.openGift(upcoming)}
      {...rowProps}
    />
  );
}
