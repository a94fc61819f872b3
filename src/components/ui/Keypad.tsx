import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { playTapHaptic } from '@/services/haptics';
import { CONTROL_HEIGHT, fonts, MIN_TOUCH_SIZE } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface KeyProps {
  label: string;
  /** Displayed in place of `label`. */
  symbol?: string;
  icon?: IconName;
  onPress: () => void;
}

interface Props {
  onDigit: (digit: string) => void;
  onBackspace: () => void;
  /** The key to the left of 0. */
  extraKey?: KeyProps;
}

export function Keypad({ onDigit, onBackspace, extraKey }: Props): ReactNode {
  return (
    <View style={styles.keypad}>
      {[...'123456789'].map((digit) => (
        <Key key={digit} label={digit} onPress={() => onDigit(digit)} />
      ))}
      {extraKey ? <Key {...extraKey} /> : <View style={styles.key} />}
      <Key label="0" onPress={() => onDigit('0')} />
      <Key label="Delete" icon="backspace-outline" onPress={onBackspace} />
    </View>
  );
}

function Key({ label, symbol = label, icon, onPress }: KeyProps): ReactNode {
  const height = useIsCompactScreen() ? MIN_TOUCH_SIZE : CONTROL_HEIGHT;

  return (
    <Touchable
      aria-label={label}
      onPressIn={playTapHaptic}
      onPress={onPress}
      style={[styles.key, { height }]}
    >
      {icon ? (
        <Icon name={icon} size={26} />
      ) : (
        <Text variant="title" style={styles.symbol}>
          {symbol}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap' },
  key: { width: '33.3%', alignItems: 'center', justifyContent: 'center' },
  symbol: { fontFamily: fonts.regular, fontSize: 26 },
});
