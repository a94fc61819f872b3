import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

/** One of several rows, of which one is selected. */
export function ChoiceRow(props: Omit<ListRowProps, 'trailing'>): ReactNode {
  const icon = props.isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return <ListRow {...props} maxLineCount={0} trailing={<Icon name={icon} size={26} />} />;
}
