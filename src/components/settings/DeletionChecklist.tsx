import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import type { DeletionBlocker, DeletionStatus } from '@/store/api/generated';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

import { SettingsRow } from './SettingsRow';

interface Props {
  status: DeletionStatus;
}

/** One row for each blocker, leading to the screen that resolves it. */
export function DeletionChecklist({ status }: Props): ReactNode {
  const navigation = useNavigation();
  const { blockers, balanceCents, scheduledDropCount } = status;

  const rows: Record<DeletionBlocker, ComponentProps<typeof SettingsRow>> = {
    balance:
      balanceCents > 0
        ? {
            icon: 'wallet-outline',
            tint: 'tintGreen',
            title: `Withdraw your ${formatCents(balanceCents)}`,
            subtitle: 'Or send it as one last Drop',
            onPress: () => navigation.navigate('Withdraw'),
          }
        : {
            icon: 'wallet-outline',
            tint: 'tintOrange',
            title: `Add the ${formatCents(-balanceCents)} you owe`,
            subtitle: 'Your bank returned a top-up',
            onPress: () => navigation.navigate('AddFunds'),
          },
    pending_transfer: {
      icon: 'time-outline',
      tint: 'tintYellow',
      title: 'Let your transfer finish',
      subtitle: 'Banks can take a few days',
      onPress: () => navigation.navigate('Tabs', { screen: 'Wallet' }, { pop: true }),
    },
    scheduled_drop: {
      icon: 'calendar-outline',
      tint: 'tintBlue',
      title: formatCount(scheduledDropCount, 'scheduled Drop'),
      subtitle: 'Deliver now or cancel',
      onPress: () =>
        navigation.navigate(
          'Tabs',
          { screen: 'Activity', params: { role: 'sender' } },
          { pop: true },
        ),
    },
  };

  return (
    <ListCard>
      {blockers.map((blocker) => (
        <SettingsRow key={blocker} {...rows[blocker]} />
      ))}
    </ListCard>
  );
}
