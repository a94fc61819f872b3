import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { spacing } from '@/theme';

/** A SearchField with a Clear button. */
export function ContactSearchField(props: TextFieldProps): ReactNode {
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon="close-circle"
        label="Clear"
        color="textSecondary"
        onPress={() => props.onChangeText?.('')}
      />
    </View>
  );
  return <SearchField inputMode="email" trailing={props.value ? clearButton : null} {...props} />;
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
