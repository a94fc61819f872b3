import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { usePositionRequest } from '@/hooks/usePositionRequest';
import { useSheet } from '@/hooks/useSheet';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';
import { MAX_PLACE_NAME_LENGTH } from '@/utils/places';

import { CitySheet } from './CitySheet';
import { LocationFailureNotice } from './LocationFailureNotice';
import { getDeviceOrigin } from './searchOrigin';
import type { PlaceSearch } from './usePlaceSearch';

const ICON_SIZE = 20;

/** The search box, with the button that chooses where to search. */
export function PlaceSearchField({ search }: { search: PlaceSearch }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompactScreen();
  const citySheet = useSheet();
  const { locateDevice, isLocating, failure } = usePositionRequest('approximate');
  const originName = search.origin?.name ?? 'Anywhere';

  async function searchNearDevice(): Promise<void> {
    const position = await locateDevice();
    if (position) {
      search.setOrigin(getDeviceOrigin(position));
      citySheet.close();
    }
  }

  const originButton = (
    <Touchable
      aria-label={`Search area: ${originName}`}
      onPress={citySheet.open}
      style={styles.originTarget}
    >
      <View style={styles.origin}>
        <Icon name="location-outline" size={15} />
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.originName}
        >
          {originName}
        </Text>
      </View>
    </Touchable>
  );

  return (
    <>
      <SearchField
        label="Search places"
        placeholder={isCompact ? 'Search' : 'Search places'}
        maxLength={MAX_PLACE_NAME_LENGTH}
        clearButtonMode="while-editing"
        value={search.text}
        onChangeText={search.setText}
        leading={
          search.query.isFetching ? (
            <ActivityIndicator aria-label="Searching" color={colors.brand} style={styles.spinner} />
          ) : (
            <Icon name="search-outline" size={ICON_SIZE} />
          )
        }
        trailing={!search.isOffline && originButton}
      />
      <CitySheet title="Search where?" onSelect={search.setOrigin} {...citySheet.props}>
        {failure !== 'denied' && (
          <Notice
            icon="navigate-outline"
            tint="tintGreen"
            title={isLocating ? 'Finding you…' : 'Near me'}
            subtitle="Uses your location to list the closest places first."
            onPress={searchNearDevice}
          />
        )}
        {failure && <LocationFailureNotice failure={failure} purpose="search near you" />}
      </CitySheet>
    </>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  spinner: { width: ICON_SIZE },
  originTarget: {
    maxWidth: '48%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: -6,
  },
  origin: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.tintIndigo,
  },
  originName: { flexShrink: 1 },
}));
