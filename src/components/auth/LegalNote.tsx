import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useGetAppConfigQuery } from '@/store/api/config';

export function LegalNote(): ReactNode {
  const { data: config } = useGetAppConfigQuery();

  return (
    <Text variant="caption" align="center">
      By continuing you accept the <LegalLink label="Terms" url={config?.termsUrl} /> and{' '}
      <LegalLink label="Privacy Policy" url={config?.privacyUrl} />.
    </Text>
  );
}

function LegalLink({ label, url }: { label: string; url?: string | null }): ReactNode {
  if (!url) {
    return label;
  }
  return (
    <Text role="link" variant="caption" onPress={() => openBrowserAsync(url)} style={styles.link}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
