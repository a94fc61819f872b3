import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { LockSection } from '@/components/settings/LockSection';
import { MoneySection } from '@/components/settings/MoneySection';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { TabScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  return (
    <Screen header={<Header variant="root" overline="Your account" title="Settings" />}>
      <ProfileCard />
      <LockSection title="App lock" requiresCurrentPin />
      <MoneySection />
      <Section title="People and messages">
        <ListCard>
          <SettingsRow
            icon="people-outline"
            tint="tintGreen"
            title="Contacts"
            onPress={() => navigation.navigate('Contacts')}
          />
          <SettingsRow
            icon="notifications-outline"
            tint="tintViolet"
            title="Notifications"
            onPress={() => navigation.navigate('Notifications')}
          />
          <SettingsRow
            icon="ban-outline"
            tint="tintOrange"
            title="Blocked people"
            onPress={() => navigation.navigate('BlockedPeople')}
          />
        </ListCard>
      </Section>
      <AppearanceSection />
      <AboutSection />
      <Section title="Account">
        <SignOutButton />
        <Button
          label="Delete account"
          variant="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      <Text variant="caption" align="center">
        Pinpost {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
