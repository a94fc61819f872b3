import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/session/ProfileContext';
import { spacing } from '@/theme';
import { formatPhone } from '@/utils/phone';

import { SignedEnvelope } from './SignedEnvelope';

export function ProfileCard(): ReactNode {
  const navigation = useNavigation();
  const { displayName, phone, email } = useProfile();

  return (
    <SignedEnvelope name={displayName}>
      <View style={styles.row}>
        <View style={styles.addresses}>
          <Text variant="bodyStrong">{formatPhone(phone)}</Text>
          <Text variant="secondary" numberOfLines={1}>
            {email ?? 'No email yet'}
          </Text>
        </View>
        <Button
          label="Edit"
          aria-label="Edit profile"
          variant="outline"
          size="small"
          icon="pencil-outline"
          onPress={() => navigation.navigate('Profile')}
        />
      </View>
    </SignedEnvelope>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
  addresses: { flex: 1 },
});
