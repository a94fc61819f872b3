import type { ReactNode } from 'react';

import { Chevron } from '@/components/ui/Chevron';
import { type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { Tint } from '@/theme';

interface Props extends Omit<ListRowProps, 'leading'> {
  icon: IconName;
  tint: Tint;
}

/** A ListRow with an icon tile and, if it can be pressed, a chevron. */
export function SettingsRow({ icon, tint, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} tint={tint} />}
      trailing={rowProps.onPress && <Chevron />}
      maxLineCount={0}
      {...rowProps}
    />
  );
}
