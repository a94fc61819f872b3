import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { ListCard } from '@/components/ui/ListCard';
import { Switch } from '@/components/ui/Switch';
import { useUpdateNotificationPreferencesMutation } from '@/store/api/account';
import type { ChannelPreferences, NotificationPreferences } from '@/store/api/generated';
import { getErrorMessage } from '@/utils/errorMessages';

import { SettingsRow } from './SettingsRow';

const CHANNEL_LABELS = { sms: 'Text', email: 'Email' };

const EVENT_ROWS = [
  { event: 'received', title: 'I get a Drop', icon: 'gift-outline', tint: 'tintYellow' },
  { event: 'opened', title: 'My Drop is opened', icon: 'mail-open-outline', tint: 'tintBlue' },
  { event: 'reply', title: 'Someone replies', icon: 'chatbubble-outline', tint: 'tintViolet' },
  { event: 'expiring', title: 'A gift expires soon', icon: 'time-outline', tint: 'tintOrange' },
  { event: 'refunded', title: 'I get a refund', icon: 'arrow-undo-outline', tint: 'tintGreen' },
] as const;

interface Props {
  channel: keyof ChannelPreferences;
  preferences: NotificationPreferences;
}

export function NotificationSwitches({ channel, preferences }: Props): ReactNode {
  const [updatePreferences] = useUpdateNotificationPreferencesMutation();

  async function toggleEvent(event: keyof NotificationPreferences, isOn: boolean): Promise<void> {
    const channels = { ...preferences[event], [channel]: isOn };
    const { error } = await updatePreferences({
      notificationPreferences: { ...preferences, [event]: channels },
    });
    if (error) {
      toast.error('That change wasn’t saved', { description: getErrorMessage(error) });
    }
  }

  return (
    <ListCard>
      {EVENT_ROWS.map(({ event, ...row }) => (
        <SettingsRow
          key={event}
          {...row}
          action={
            <Switch
              label={`${CHANNEL_LABELS[channel]}: ${row.title}`}
              isOn={preferences[event][channel]}
              onChange={(isOn) => toggleEvent(event, isOn)}
            />
          }
        />
      ))}
    </ListCard>
  );
}
