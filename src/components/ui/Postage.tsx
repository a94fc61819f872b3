import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tint } from '@/theme';

import type { IconName } from './Icon';
import { Postmark } from './Postmark';
import { Stamp } from './Stamp';

interface Props {
  icon: IconName;
  tint?: Tint;
  city: string;
  date: string | Date;
}

/** A stamp with a postmark over its left edge. */
export function Postage({ icon, tint, city, date }: Props): ReactNode {
  return (
    <View style={styles.postage}>
      <Stamp icon={icon} tint={tint} />
      <View style={styles.postmark}>
        <Postmark city={city} date={date} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  postage: { flexDirection: 'row-reverse' },
  postmark: { marginRight: -spacing.sm, marginTop: spacing.md },
});
