import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { CityPublic } from '@/store/api/generated';
import { useSearchCitiesQuery } from '@/store/api/places';
import { spacing } from '@/theme';
import { joinAddressParts, MAX_PLACE_NAME_LENGTH } from '@/utils/places';

interface Props extends SheetControlProps, PropsWithChildren {
  title: string;
  onSelect: (city: CityPublic) => void;
}

/** A city search. `children` appear above the suggestions until the user types. */
export function CitySheet({ onSelect, children, ...sheetProps }: Props): ReactNode {
  function selectCity(city: CityPublic): void {
    onSelect(city);
    sheetProps.onClose();
  }

  return (
    <Sheet layout="list" {...sheetProps}>
      <CityList onSelect={selectCity}>{children}</CityList>
    </Sheet>
  );
}

function CityList({ onSelect, children }: Pick<Props, 'onSelect' | 'children'>): ReactNode {
  const [text, setText] = useState('');
  const citiesQuery = useSearchCitiesQuery({ q: useDebouncedValue(text.trim()) });
  const cities = citiesQuery.isError ? undefined : citiesQuery.data?.items;

  return (
    <>
      <SearchField
        label="City or town"
        maxLength={MAX_PLACE_NAME_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <SheetList
        data={cities}
        keyExtractor={(city) => String(city.id)}
        ListHeaderComponent={<View style={styles.header}>{text === '' && children}</View>}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          cities ? (
            <EmptyState
              icon="earth-outline"
              title="No such town"
              message="Check the spelling, or try a bigger town nearby."
            />
          ) : (
            <QueryFallback query={citiesQuery} skeleton={<RowsSkeleton rowCount={5} />} />
          )
        }
        renderItem={({ item: city }) => (
          <ListRow
            title={city.name}
            subtitle={joinAddressParts(city.region, city.countryName)}
            onPress={() => onSelect(city)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
