import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { IdentityCheckSummary } from '@/store/api/generated';
import { formatDayAndTime } from '@/utils/dates';

const DONE_TILE = <IconTile icon="checkmark" tint="accent" />;

export function IdentityTimeline({ check }: { check: IdentityCheckSummary }): ReactNode {
  const { submittedAt, decidedAt } = check;

  return (
    <Section title="So far">
      <ListCard>
        <ListRow
          leading={DONE_TILE}
          title="Details sent"
          subtitle={formatDayAndTime(submittedAt)}
        />
        {decidedAt ? (
          <ListRow
            leading={DONE_TILE}
            title="Checked, and photo deleted"
            subtitle={formatDayAndTime(decidedAt)}
          />
        ) : (
          <ListRow
            leading={<IconTile icon="search-outline" style={{ borderStyle: 'dashed' }} />}
            title="Being checked"
            subtitle="Then we delete your photo"
          />
        )}
      </ListCard>
    </Section>
  );
}
