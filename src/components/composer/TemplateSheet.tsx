import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { TEMPLATES } from '@/templates/catalog';
import { type Occasion, OCCASIONS, type Template } from '@/templates/types';

import { TemplateTile, TILE_MARGIN } from './TemplateTile';

interface Props extends SheetControlProps {
  /** Called after `onClose`. */
  onSelect: (template: Template) => void;
}

export function TemplateSheet({ onSelect, ...sheetProps }: Props): ReactNode {
  const [selectedOccasion, setSelectedOccasion] = useState<Occasion | null>(null);
  const templates = selectedOccasion
    ? TEMPLATES.filter(({ occasion }) => occasion === selectedOccasion)
    : TEMPLATES;

  function selectTemplate(template: Template): void {
    sheetProps.onClose();
    onSelect(template);
  }

  return (
    <Sheet {...sheetProps} title="Start from a template" layout="list">
      <ChipRow>
        <Chip
          label="All"
          isSelected={!selectedOccasion}
          onPress={() => setSelectedOccasion(null)}
        />
        {OCCASIONS.map((occasion) => (
          <Chip
            key={occasion}
            label={occasion}
            isSelected={occasion === selectedOccasion}
            onPress={() => setSelectedOccasion(occasion)}
          />
        ))}
      </ChipRow>
      <View style={styles.grid}>
        <SheetList
          // The key returns the list to its top when the occasion changes.
          key={selectedOccasion}
          data={templates}
          numColumns={2}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <TemplateTile
              template={item}
              tiltDegrees={index % 3 ? 0.8 : -0.8}
              onPress={() => selectTemplate(item)}
            />
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -TILE_MARGIN },
});
