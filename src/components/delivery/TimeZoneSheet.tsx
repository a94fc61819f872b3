import type { ReactNode } from 'react';

import { CitySheet } from '@/components/places/CitySheet';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { SheetControlProps } from '@/components/ui/Sheet';
import { formatTimeZone, getDeviceTimeZone, resolveTimeZone } from '@/utils/timeZones';

interface Props extends SheetControlProps {
  selectedTimeZone: string;
  placeTimeZone: string | undefined;
  onSelect: (timeZone: string) => void;
}

/** Finds a time zone by any city in it. The place's zone and the device's work offline too. */
export function TimeZoneSheet({
  selectedTimeZone,
  placeTimeZone,
  onSelect,
  ...sheetProps
}: Props): ReactNode {
  const deviceTimeZone = getDeviceTimeZone();
  const suggestions = [...new Set([resolveTimeZone(placeTimeZone), deviceTimeZone])];

  function selectSuggestion(timeZone: string): void {
    onSelect(timeZone);
    sheetProps.onClose();
  }

  return (
    <CitySheet
      {...sheetProps}
      title="Where will they be?"
      onSelect={(city) => onSelect(resolveTimeZone(city.timeZone))}
    >
      <ChipRow>
        {suggestions.map((timeZone) => (
          <Chip
            key={timeZone}
            icon={timeZone === deviceTimeZone ? 'phone-portrait-outline' : 'location-outline'}
            label={formatTimeZone(timeZone)}
            isSelected={timeZone === selectedTimeZone}
            onPress={() => selectSuggestion(timeZone)}
          />
        ))}
      </ChipRow>
    </CitySheet>
  );
}
