import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IntroCard } from '@/components/ui/IntroCard';
import { countDaysUntil } from '@/utils/birthdays';
import { getRecipientShortName } from '@/utils/recipients';

import type { UpcomingBirthday } from './upcomingBirthdays';
import type { BirthdayGifts } from './useBirthdayGifts';

interface Props {
  birthdays: UpcomingBirthday[];
  gifts: BirthdayGifts;
}

/** Suggests the first of `birthdays` that has no Drop yet. */
export function NextBirthdayCard({ birthdays, gifts }: Props): ReactNode {
  const upcoming = birthdays.find((birthday) => !gifts.findDrop(birthday));
  if (!upcoming) {
    return (
      <IntroCard
        icon="checkmark-done-outline"
        tint="tintGreen"
        title="All wrapped up"
        message="Every birthday here has its Drop."
      />
    );
  }

  const name = getRecipientShortName(upcoming);
  const text =
    countDaysUntil(upcoming.date) === 0
      ? { title: `It’s ${name}’s day!`, message: 'Your Drop arrives right away.' }
      : {
          title: `Up next: ${name}`,
          message: 'Make the card now, and we’ll deliver it on the morning.',
        };

  return (
    <IntroCard icon="balloon-outline" tint="tintOrange" {...text}>
      <Button
        label="Make their card"
        icon="gift-outline"
        onPress={() => gifts.openGift(upcoming)}
      />
    </IntroCard>
  );
}
