import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tint } from '@/theme';

import { Card } from './Card';
import { Chevron } from './Chevron';
import { type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'action' | 'onPress'> {
  icon: IconName;
  tint?: Tint;
}

/** A one-row card for a status, a warning or a suggestion. */
export function Notice({ icon, tint = 'tintYellow', ...rowProps }: Props): ReactNode {
  return (
    <Card tint={tint} aria-live="polite" style={styles.card}>
      <ListRow
        leading={<IconTile icon={icon} />}
        trailing={rowProps.onPress && <Chevron />}
        maxLineCount={0}
        {...rowProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 0, paddingLeft: 14, paddingRight: 14 },
});
