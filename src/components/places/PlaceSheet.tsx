import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceMap } from '@/components/maps/PlaceMap';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import type { PlacePublic } from '@/store/api/generated';
import { spacing } from '@/theme';

import { PlaceAddressCard } from './PlaceAddressCard';
import { type Step, StepList } from './StepList';
import { CATEGORIES } from './categories';

interface Props extends SheetControlProps {
  place: PlacePublic;
  steps: Step[];
  onChoose: () => void;
}

export function PlaceSheet({ place, steps, onChoose, ...sheetProps }: Props): ReactNode {
  const { label, tint } = CATEGORIES[place.category];

  function choosePlace(): void {
    sheetProps.onClose();
    onChoose();
  }

  return (
    <Sheet title={place.name} {...sheetProps}>
      <View style={styles.badges}>
        <Badge label={label} tint={tint} />
        {place.redemptionRoute === 'venue' && <Badge label="Pinpost partner" tint="tintViolet" />}
      </View>
      <PlaceMap place={place} />
      <PlaceAddressCard place={place} />
      <Section title="How the gift works here">
        <StepList steps={steps} />
      </Section>
      <Button label="Choose this place" onPress={choosePlace} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: -spacing.sm },
});
