import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUpcomingBirthdays } from '@/components/birthdays/useUpcomingBirthdays';
import { BirthdaysLink } from '@/components/home/BirthdaysLink';
import { BirthdaysSection } from '@/components/home/BirthdaysSection';
import { DraftsSection } from '@/components/home/DraftsSection';
import { SendAgainSection } from '@/components/home/SendAgainSection';
import { UnopenedDropNotice } from '@/components/home/UnopenedDropNotice';
import { NearbyGiftNotice } from '@/components/redeem/NearbyGiftNotice';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IntroCard } from '@/components/ui/IntroCard';
import { Screen } from '@/components/ui/Screen';
import { useStartDraft } from '@/navigation/composeFlow';
import { useProfile } from '@/session/ProfileContext';
import { createStyles, radii } from '@/theme';
import { isSoon } from '@/utils/birthdays';
import { getFirstName } from '@/utils/names';
import { joinDetails } from '@/utils/text';

const MAX_BIRTHDAY_COUNT = 3;

export function HomeScreen(): ReactNode {
  const styles = useStyles();
  const { displayName } = useProfile();
  const startDraft = useStartDraft();
  const { birthdays = [] } = useUpcomingBirthdays();
  const nextBirthdays = birthdays.slice(0, MAX_BIRTHDAY_COUNT).filter(({ date }) => isSoon(date));

  return (
    <Screen backdrop={<View style={styles.disc} />}>
      <Header
        variant="root"
        overline={joinDetails('Pinpost', getFirstName(displayName))}
        title="Make someone’s day"
      />
      <IntroCard
        icon="gift-outline"
        tint="tintYellow"
        title={'Send a treat,\nanywhere.'}
        message="A card, an amount, a place."
      >
        <Button label="New Drop" icon="add" onPress={() => startDraft()} />
      </IntroCard>
      <UnopenedDropNotice />
      <NearbyGiftNotice />
      <SendAgainSection />
      {nextBirthdays.length > 0 && <BirthdaysSection birthdays={nextBirthdays} />}
      <DraftsSection />
      {nextBirthdays.length === 0 && <BirthdaysLink next={birthdays[0]} />}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    position: 'absolute',
    top: -40,
    right: -50,
    width: 150,
    height: 150,
    borderRadius: radii.pill,
    backgroundColor: colors.tintViolet,
    opacity: 0.55,
  },
}));
