import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import Animated, { css } from 'react-native-reanimated';

import { CardPager } from '@/components/card/CardPager';
import { formatGift } from '@/components/drops/dropStatus';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { DropDetail } from '@/store/api/generated';
import { getCounterpartName } from '@/utils/recipients';

import { ViewerFooter } from './ViewerFooter';

interface Props {
  drop: DropDetail;
  /** Continues the envelope's animation by growing the card to its full size. */
  hasEntrance: boolean;
}

export function OpenedDrop({ drop, hasEntrance }: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <Screen
      layout="list"
      header={
        <Header
          variant="close"
          overline={`${drop.role === 'sender' ? 'For' : 'From'} ${getCounterpartName(drop)}`}
          title={formatGift(drop)}
          trailing={
            <IconButton
              icon="ellipsis-horizontal"
              label="Drop details"
              tint="surface"
              onPress={() => navigation.navigate('DropDetail', { dropId: drop.id }, { pop: true })}
            />
          }
        />
      }
      footer={<ViewerFooter drop={drop} />}
    >
      <Animated.View style={[styles.card, hasEntrance && styles.entrance]}>
        <CardPager pages={drop.pages} media={drop.media} />
      </Animated.View>
    </Screen>
  );
}

const styles = css.create({
  card: { flex: 1 },
  entrance: {
    animationName: { from: { opacity: 0, transform: [{ translateY: 60 }, { scale: 0.88 }] } },
    animationDuration: 380,
    animationTimingFunction: 'ease-out',
  },
});
