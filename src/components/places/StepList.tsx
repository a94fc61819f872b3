import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

export interface Step {
  title: string;
  subtitle: string;
}

export function StepList({ steps }: { steps: Step[] }): ReactNode {
  return (
    <ListCard>
      {steps.map((step, index) => (
        <ListRow
          key={step.title}
          {...step}
          maxLineCount={0}
          leading={
            <IconTile>
              <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
                {index + 1}
              </Text>
            </IconTile>
          }
        />
      ))}
    </ListCard>
  );
}
