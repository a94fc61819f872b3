import type { CountryCode } from 'libphonenumber-js';
import { type ReactNode, useState } from 'react';

import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { Text } from '@/components/ui/Text';
import { searchCountries } from '@/utils/countries';

interface Props extends SheetControlProps {
  onSelect: (region: CountryCode) => void;
}

export function CountrySheet({ onSelect, ...sheetProps }: Props): ReactNode {
  function selectCountry(region: CountryCode): void {
    onSelect(region);
    sheetProps.onClose();
  }

  return (
    <Sheet title="Your country" layout="list" {...sheetProps}>
      <CountryList onSelect={selectCountry} />
    </Sheet>
  );
}

function CountryList({ onSelect }: Pick<Props, 'onSelect'>): ReactNode {
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchField label="Country or dialling code" value={query} onChangeText={setQuery} />
      <SheetList
        data={searchCountries(query)}
        keyExtractor={(country) => country.region}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="earth-outline"
            title="No such country"
            message="Try its English name or its dialling code."
          />
        }
        renderItem={({ item: country }) => (
          <ListRow
            title={country.name}
            trailing={<Text color="textSecondary">{country.callingCode}</Text>}
            onPress={() => onSelect(country.region)}
          />
        )}
      />
    </>
  );
}
