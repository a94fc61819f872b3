import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isSealed } from '@/components/drops/dropStatus';
import { MAX_MAP_HEIGHT, PinMap } from '@/components/maps/PinMap';
import { GiftRow } from '@/components/redeem/GiftRow';
import { NearbyPermissionPrompt } from '@/components/redeem/NearbyPermissionPrompt';
import type { Gift } from '@/components/redeem/gift';
import { buildGiftPin, SEALED_MAX_ZOOM } from '@/components/redeem/giftPins';
import { sortByDistance } from '@/components/redeem/nearbyGifts';
import { useUnredeemedGifts } from '@/components/redeem/useUnredeemedGifts';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { ListCardItem } from '@/components/ui/ListCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { usePermission } from '@/hooks/usePermission';
import { usePermittedPosition } from '@/hooks/usePermittedPosition';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';
import type { DropSummary } from '@/store/api/generated';
import { SCREEN_MARGIN, spacing } from '@/theme';
import { formatCount } from '@/utils/text';

const COMPACT_MAP_HEIGHT = 200;

export function GiftMapScreen({ navigation }: ScreenProps<'GiftMap'>): ReactNode {
  const { gifts, query } = useUnredeemedGifts();
  const permission = usePermission(useServices().location);
  const position = usePermittedPosition(permission.status === 'granted');
  const [selectedId, setSelectedId] = useState<string>();
  const listRef = useRef<FlashListRef<Gift<DropSummary>>>(null);
  const mapHeight = useIsCompactScreen() ? COMPACT_MAP_HEIGHT : MAX_MAP_HEIGHT;

  if (!gifts?.length) {
    return (
      <Screen header={<Header overline="Your Cards" title="Gift map" />}>
        {gifts ? (
          <EmptyState
            icon="map-outline"
            title="No gifts waiting"
            message="Each gift you haven’t used yet gets a pin on this map."
            action={<Button label="Back to Your Cards" onPress={navigation.goBack} />}
          />
        ) : (
          <QueryFallback query={query} skeleton={<RowsSkeleton heroHeight={mapHeight} />} />
        )}
      </Screen>
    );
  }

  const sortedGifts = position ? sortByDistance(gifts, position) : gifts;
  const selectedGift = gifts.find(({ id }) => id === selectedId);
  const framedGifts = selectedGift ? [selectedGift] : sortedGifts;

  function selectPin(gift: Gift<DropSummary>): void {
    setSelectedId(gift.id);
    listRef.current?.scrollToItem({ item: gift, animated: true });
  }

  const openButton = selectedGift && (
    <Button
      label={isSealed(selectedGift) ? 'Open the card' : 'Redeem at place'}
      onPress={() =>
        navigation.navigate(isSealed(selectedGift) ? 'DropViewer' : 'Redeem', {
          dropId: selectedGift.id,
        })
      }
    />
  );

  return (
    <Screen
      layout="list"
      header={<Header overline={`${formatCount(gifts.length, 'gift')} waiting`} title="Gift map" />}
      footer={openButton}
    >
      <View style={styles.map}>
        <PinMap
          height={mapHeight}
          pins={sortedGifts.map((gift) => ({
            ...buildGiftPin(gift, gift === selectedGift),
            onPress: () => selectPin(gift),
          }))}
          targets={framedGifts.map((gift) => buildGiftPin(gift, false))}
          maxZoom={framedGifts.every(isSealed) ? SEALED_MAX_ZOOM : undefined}
        />
        {selectedGift && gifts.length > 1 && (
          <Chip
            label="Show all"
            icon="expand-outline"
            onPress={() => setSelectedId(undefined)}
            style={styles.showAll}
          />
        )}
      </View>
      <List
        ref={listRef}
        data={sortedGifts}
        keyExtractor={(gift) => gift.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListFooterComponent={
          <NearbyPermissionPrompt status={permission.status} onRequest={permission.request} />
        }
        ListFooterComponentStyle={styles.listFooter}
        renderItem={({ item: gift, index }) => (
          <ListCardItem index={index} itemCount={gifts.length}>
            <GiftRow
              gift={gift}
              position={position}
              isSelected={gift === selectedGift}
              onPress={() => setSelectedId(gift.id)}
            />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { marginHorizontal: SCREEN_MARGIN, marginTop: spacing.sm, marginBottom: spacing.lg },
  showAll: { position: 'absolute', top: spacing.sm, right: spacing.md },
  list: { paddingHorizontal: SCREEN_MARGIN },
  listFooter: { paddingVertical: spacing.lg },
});
