import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ListCardItem } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useSheet } from '@/hooks/useSheet';
import { playTapHaptic } from '@/services/haptics';
import type { PlacePublic } from '@/store/api/generated';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { AddPlaceSheet } from './AddPlaceSheet';
import { PlaceListControls } from './PlaceListControls';
import { PlaceListFallback } from './PlaceListFallback';
import { PlaceRow } from './PlaceRow';
import { PlaceSearchField } from './PlaceSearchField';
import { PlaceSheet } from './PlaceSheet';
import type { RedemptionGuide } from './redemptionGuides';
import { getPlaceOrigin } from './searchOrigin';
import { type PlaceSearchOptions, usePlaceSearch } from './usePlaceSearch';

const MAX_BUTTON_NAME_LENGTH = 22;
const LARGE_FONT_SCALE = 1.3;

interface Props extends PlaceSearchOptions {
  header: ReactNode;
  initialSelection: PlacePublic | null;
  getGuide: (place: PlacePublic) => RedemptionGuide;
  onChoose: (place: PlacePublic) => void;
}

/** A whole screen for finding, adding and choosing a place. */
export function PlacePicker({
  header,
  initialSelection,
  getGuide,
  onChoose,
  ...searchOptions
}: Props): ReactNode {
  const search = usePlaceSearch(searchOptions);
  const places = search.places ?? [];
  const [selection, setSelection] = useState(initialSelection);
  const listRef = useRef<FlashListRef<PlacePublic>>(null);
  const placeSheet = useSheet();
  const addPlaceSheet = useSheet();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { fontScale } = useWindowDimensions();
  // Without room for both, the controls scroll away with the list.
  const areControlsFixed = !useIsCompactScreen() && fontScale < LARGE_FONT_SCALE;
  const canAddPlace = search.tab === 'results' && search.category !== 'charity';

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [search.text, search.category, search.origin?.name, search.tab]);

  function selectPlace(place: PlacePublic): void {
    playTapHaptic();
    Keyboard.dismiss();
    setSelection(place);
  }

  function selectRow(place: PlacePublic, index: number): void {
    selectPlace(place);
    const list = listRef.current;
    // The Choose button would cover either of the last two visible rows.
    if (list && index >= list.computeVisibleIndices().endIndex - 1) {
      void list.scrollToIndex({ index, viewPosition: 0.3, animated: true });
    }
  }

  function selectPin(place: PlacePublic): void {
    selectPlace(place);
    if (areControlsFixed) {
      listRef.current?.scrollToItem({ item: place, animated: true });
    }
  }

  function showAddedPlace(place: PlacePublic): void {
    search.setText('');
    search.setCategory(null);
    search.setOrigin(getPlaceOrigin(place));
    setSelection(place);
  }

  const controls = (
    <PlaceListControls
      search={search}
      categories={searchOptions.categories}
      selectedId={selection?.id}
      onSelect={selectPin}
      isCollapsed={isKeyboardVisible}
    />
  );
  const chooseButton = selection && (
    <Button
      label={`Choose ${selection.name.length > MAX_BUTTON_NAME_LENGTH ? 'this place' : selection.name}`}
      aria-label={`Choose ${selection.name}`}
      onPress={() => onChoose(selection)}
    />
  );

  return (
    <Screen
      layout="list"
      header={
        <>
          {header}
          <PlaceSearchField search={search} />
        </>
      }
      footer={!isKeyboardVisible && chooseButton}
    >
      {areControlsFixed && <View style={styles.margins}>{controls}</View>}
      <List
        ref={listRef}
        data={places}
        keyExtractor={(place) => place.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.margins}
        ListHeaderComponent={areControlsFixed ? null : controls}
        ListEmptyComponent={<PlaceListFallback search={search} onAddPlace={addPlaceSheet.open} />}
        ListFooterComponent={
          <View style={styles.listFooter}>
            {canAddPlace && places.length > 0 && (
              <Button
                label="Not here? Add a place"
                variant="link"
                size="small"
                icon="add"
                onPress={addPlaceSheet.open}
              />
            )}
          </View>
        }
        renderItem={({ item: place, index }) => (
          <ListCardItem index={index} itemCount={places.length}>
            <PlaceRow
              place={place}
              origin={search.origin}
              isSelected={place.id === selection?.id}
              summary={getGuide(place).summary}
              onSelect={() => selectRow(place, index)}
              onOpenDetails={placeSheet.open}
            />
          </ListCardItem>
        )}
      />
      {selection && (
        <PlaceSheet
          place={selection}
          steps={getGuide(selection).steps}
          onChoose={() => onChoose(selection)}
          {...placeSheet.props}
        />
      )}
      <AddPlaceSheet
        suggestedName={search.text}
        onAdded={showAddedPlace}
        {...addPlaceSheet.props}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN },
  listFooter: { paddingVertical: spacing.sm },
});
