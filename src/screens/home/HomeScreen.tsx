import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DraftsSection } from '@/components/home/DraftsSection';
import { NearbyGiftNotice } from '@/components/redeem/NearbyGiftNotice';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IntroCard } from '@/components/ui/IntroCard';
import { Screen } from '@/components/ui/Screen';
import { useStartDraft } from '@/navigation/composeFlow';
import { useProfile } from '@/session/ProfileContext';
import { createStyles, radii } from '@/theme';
import { getFirstName } from '@/utils/names';
import { joinDetails } from '@/utils/text';

export function HomeScreen(): ReactNode {
  const styles = useStyles();
  const { displayName } = useProfile();
  const startDraft = useStartDraft();

  return (
    <Screen
      backdrop={<View style={styles.disc} />}
      header={
        <Header
          variant="root"
          overline={joinDetails('Pinpost', getFirstName(displayName))}
          title="Make someone’s day"
        />
      }
    >
      <IntroCard
        icon="gift-outline"
        tint="tintYellow"
        title={'Send a treat,\nanywhere.'}
        message="A card, an amount, a place."
      >
        <Button label="New Drop" icon="add" onPress={() => startDraft()} />
      </IntroCard>
      <NearbyGiftNotice />
      <DraftsSection />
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
