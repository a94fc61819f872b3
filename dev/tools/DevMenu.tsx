import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Services } from '@/services/ServicesContext';
import type { Coordinates } from '@/services/location';
import { loadSession } from '@/session/sessionStorage';
import type { DropSummary, ListDropsApiResponse } from '@/store/api/generated';
import { lightColors, spacing } from '@/theme';

interface Props {
  services: Services;
  onSimulateLocation: (coordinates: Coordinates | null) => void;
}

async function fetchUnredeemedDrops({ apiUrl, secureStorage }: Services): Promise<DropSummary[]> {
  const session = await loadSession(secureStorage);
  if (!session) {
    return [];
  }
  const response = await fetch(`${apiUrl}/drops?role=recipient&status=sent&status=opened`, {
    headers: { Authorization: `Bearer ${session.token}` },
  });
  const { items }: ListDropsApiResponse = await response.json();
  return items;
}

/** A tab on the screen's right edge that opens the test logins and the location picker. */
export function DevMenu({ services, onSimulateLocation }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [drops, setDrops] = useState<DropSummary[]>([]);

  async function openMenu(): Promise<void> {
    setIsOpen(true);
    setDrops(await fetchUnredeemedDrops(services));
  }

  function selectLocation(coordinates: Coordinates | null): void {
    onSimulateLocation(coordinates);
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Developer menu"
        hitSlop={spacing.sm}
        onPress={openMenu}
        style={styles.tab}
      >
        <Icon name="construct-outline" size={13} color="surface" />
      </Touchable>
    );
  }
  return (
    <Card tint="tintBlue" style={styles.menu}>
      <ScrollView>
        <Text variant="overline">Test logins</Text>
        <ListRow title="Sam: (202) 555-0101" subtitle="Verified, with a linked bank" />
        <ListRow title="Maya: (202) 555-0102" subtitle="Not verified" />
        <Text variant="overline">Set my location to</Text>
        {drops.map(
          ({ id, place }) =>
            place && (
              <ListRow
                key={id}
                title={place.name}
                subtitle={place.city}
                onPress={() => selectLocation(place)}
              />
            ),
        )}
        <ListRow title="Where I really am" onPress={() => selectLocation(null)} />
      </ScrollView>
      <Button
        label="Close developer menu"
        variant="outline"
        size="small"
        onPress={() => setIsOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 18,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: lightColors.brand,
  },
  menu: { position: 'absolute', top: '15%', left: spacing.xl, right: spacing.xl, maxHeight: '70%' },
});
