import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

/** A search box whose `label` is also its placeholder. */
export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      leading={<Icon name="search-outline" size={20} />}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
