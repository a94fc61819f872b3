import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Coordinates } from '@/services/location';
import type { PlacePublic } from '@/store/api/generated';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { describeLocation } from '@/utils/places';

import { FavoriteButton } from './FavoriteButton';
import { CATEGORIES } from './categories';

interface Props {
  place: PlacePublic;
  origin: Coordinates | null;
  isSelected: boolean;
  /** How the gift is redeemed. A selected row shows it as the link to the details. */
  summary: string;
  onSelect: () => void;
  onOpenDetails: () => void;
}

export function PlaceRow({
  place,
  origin,
  isSelected,
  summary,
  onSelect,
  onOpenDetails,
}: Props): ReactNode {
  const styles = useStyles();
  const { label, icon, tint } = CATEGORIES[place.category];
  const location = describeLocation(place, origin);

  return (
    <>
      <ListRow
        title={place.name}
        subtitle={location}
        aria-label={`${place.name}, ${label}, ${location}`}
        leading={
          isSelected ? (
            <IconTile icon="checkmark" tint="accent" />
          ) : (
            <IconTile icon={icon} tint={tint} />
          )
        }
        action={
          <View style={styles.favorite}>
            <FavoriteButton place={place} />
          </View>
        }
        isSelected={isSelected}
        onPress={onSelect}
      />
      {isSelected && (
        <Touchable
          aria-label={`Details: ${summary}`}
          onPress={onOpenDetails}
          style={styles.details}
        >
          <Icon name="information-circle-outline" size={20} />
          <Text variant="label" style={styles.summary}>
            {summary}
          </Text>
          <Icon name="chevron-forward" size={16} />
        </Touchable>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  favorite: { marginHorizontal: -spacing.sm },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  summary: { flex: 1 },
}));
