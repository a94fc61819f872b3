import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectAppearance, setAppearance } from '@/store/slices/preferences';

const OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactNode {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);

  return (
    <Section title="Appearance">
      <SegmentedControl
        options={OPTIONS}
        value={appearance}
        onChange={(value) => dispatch(setAppearance(value))}
      />
    </Section>
  );
}
