import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useResendInviteMutation } from '@/store/api/drops';
import type { DropDetail } from '@/store/api/generated';
import type { Tint } from '@/theme';
import { getErrorMessage } from '@/utils/errorMessages';

import { listTimelineSteps, type TimelineStep } from './timelineSteps';

const STATE_TINTS: Record<TimelineStep['state'], Tint> = {
  done: 'accent',
  upcoming: 'surface',
  warning: 'tintOrange',
};

interface Props {
  drop: DropDetail;
}

export function DropTimeline({ drop }: Props): ReactNode {
  return (
    <Section title="So far">
      <ListCard>
        {listTimelineSteps(drop).map(({ id, state, icon, title, detail }) => (
          <ListRow
            key={id}
            leading={
              <IconTile
                icon={state === 'done' ? 'checkmark' : icon}
                tint={STATE_TINTS[state]}
                style={state === 'upcoming' && styles.upcoming}
              />
            }
            title={title}
            subtitle={detail}
            maxLineCount={0}
            action={
              id === 'invite' &&
              state !== 'upcoming' &&
              drop.status === 'sent' && <ResendButton drop={drop} />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

function ResendButton({ drop }: Props): ReactNode {
  const [resendInvite, { isLoading }] = useResendInviteMutation();

  async function handlePress(): Promise<void> {
    const { error } = await resendInvite({ dropId: drop.id });
    if (error) {
      toast.error(getErrorMessage(error));
    } else {
      toast.success('We’re sending it again');
    }
  }

  return (
    <Button
      label="Resend"
      variant="outline"
      size="small"
      disabled={isLoading}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  upcoming: { borderStyle: 'dashed' },
});
