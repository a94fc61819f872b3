import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinMap } from '@/components/maps/PinMap';
import { buildPlacePin } from '@/components/maps/markers';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import type { PlaceCategory, PlacePublic } from '@/store/api/generated';
import { spacing } from '@/theme';
import { isLocal } from '@/utils/places';

import { CATEGORIES } from './categories';
import type { PlaceSearch } from './usePlaceSearch';

const TABS = [
  { value: 'results', label: 'Results' },
  { value: 'favorites', label: 'Favourites' },
] as const;
const MAX_FRAMED_PLACE_COUNT = 5;

interface Props {
  search: PlaceSearch;
  categories: PlaceCategory[];
  selectedId: string | undefined;
  onSelect: (place: PlacePublic) => void;
  /** Hides the map and the tabs, to leave the results room above the keyboard. */
  isCollapsed: boolean;
}

/** The category chips, the map and the tabs above the list of places. */
export function PlaceListControls({
  search,
  categories,
  selectedId,
  onSelect,
  isCollapsed,
}: Props): ReactNode {
  const mapHeight = useIsCompactScreen() ? 116 : 152;
  const places = search.places ?? [];
  const focusedPlace = places.find(({ id }) => id === selectedId) ?? places[0];
  const mapTargets = focusedPlace
    ? [
        focusedPlace,
        ...places.filter((place) => isLocal(place, focusedPlace)).slice(0, MAX_FRAMED_PLACE_COUNT),
      ]
    : [];
  const isFirstLoad = !search.places && !search.query.error;
  const hasMap = !search.isOffline && !isCollapsed && (places.length > 0 || isFirstLoad);

  return (
    <View style={styles.controls}>
      {search.isOffline ? (
        <Notice
          icon="cloud-offline-outline"
          title="Search needs a connection"
          subtitle="Your favourites are still here."
        />
      ) : (
        <View style={styles.chips}>
          <ChipRow>
            {categories.map((category) => (
              <Chip
                key={category}
                label={CATEGORIES[category].label}
                icon={CATEGORIES[category].icon}
                isSelected={category === search.category}
                onPress={() => search.setCategory(category === search.category ? null : category)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {hasMap && (
        <PinMap
          height={mapHeight}
          targets={mapTargets}
          pins={places.map((place) => ({
            ...buildPlacePin(place, place.id === selectedId),
            onPress: () => onSelect(place),
          }))}
        />
      )}
      {!isCollapsed && (
        <SegmentedControl options={TABS} value={search.tab} onChange={search.setTab} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  // A chip's touch target is taller than its outline.
  chips: { marginVertical: -spacing.xs },
});
