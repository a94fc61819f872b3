import type { ReactNode } from 'react';

import { NotificationSwitches } from '@/components/settings/NotificationSwitches';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/types';
import { useProfile } from '@/session/ProfileContext';
import { useGetNotificationPreferencesQuery } from '@/store/api/account';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { email } = useProfile();
  const preferencesQuery = useGetNotificationPreferencesQuery();
  const preferences = preferencesQuery.data;

  return (
    <Screen header={<Header overline="Settings" title="Notifications" />}>
      {preferences ? (
        <>
          <Section title="Text me when">
            <NotificationSwitches channel="sms" preferences={preferences} />
          </Section>
          {email ? (
            <Section title="Email me when">
              <NotificationSwitches channel="email" preferences={preferences} />
            </Section>
          ) : (
            <Notice
              icon="at-outline"
              tint="tintBlue"
              title="Prefer email?"
              subtitle="Add an address to get these there."
              onPress={() => navigation.navigate('VerifyEmail')}
            />
          )}
          <Text variant="secondary" align="center">
            Our messages never give away the amount, the place or the card.
          </Text>
        </>
      ) : (
        <QueryFallback query={preferencesQuery} skeleton={<RowsSkeleton rowCount={5} />} />
      )}
    </Screen>
  );
}
