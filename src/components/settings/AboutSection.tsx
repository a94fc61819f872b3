import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { useGetAppConfigQuery } from '@/store/api/config';

import { SettingsRow } from './SettingsRow';

export function AboutSection(): ReactNode {
  const navigation = useNavigation();
  const { termsUrl, privacyUrl } = useGetAppConfigQuery().data ?? {};

  return (
    <Section title="About">
      <ListCard>
        <SettingsRow
          icon="help-buoy-outline"
          tint="tintBlue"
          title="Help"
          onPress={() => navigation.navigate('Help')}
        />
        {termsUrl && (
          <SettingsRow
            icon="document-text-outline"
            tint="tintYellow"
            title="Terms"
            onPress={() => openBrowserAsync(termsUrl)}
          />
        )}
        {privacyUrl && (
          <SettingsRow
            icon="eye-off-outline"
            tint="tintGreen"
            title="Privacy Policy"
            onPress={() => openBrowserAsync(privacyUrl)}
          />
        )}
      </ListCard>
    </Section>
  );
}
