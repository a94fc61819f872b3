import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Envelope } from '@/components/card/Envelope';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useProfile } from '@/session/ProfileContext';
import type { Invite } from '@/store/api/generated';
import { spacing } from '@/theme';
import { getFirstName } from '@/utils/names';
import { formatPhone } from '@/utils/phone';

interface Props {
  invite: Invite;
}

/** A sealed Drop for an address that the signed-in user has not confirmed. */
export function InviteEnvelope({ invite }: Props): ReactNode {
  const { phone } = useProfile();
  const isCompact = useIsCompactScreen();
  const isEmail = invite.addressKind === 'email';

  return (
    <>
      <View style={styles.hero}>
        <Text variant="overline" align="center">
          One step to go
        </Text>
        <Text role="heading" variant={isCompact ? 'title' : 'display'} align="center">
          {`A Drop from ${getFirstName(invite.senderName)}`}
        </Text>
        <View style={styles.envelope}>
          <Envelope width={isCompact ? 180 : 300} />
        </View>
      </View>
      <Notice
        icon={isEmail ? 'mail-outline' : 'call-outline'}
        tint="tintBlue"
        title={`Sent to ${invite.maskedAddress}`}
        subtitle={
          isEmail
            ? 'Confirm that it’s yours, and the Drop will open.'
            : `Sign in with that number to open it. You’re using ${formatPhone(phone)}.`
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  envelope: {
    alignSelf: 'center',
    marginTop: spacing.xl,
    marginBottom: spacing.sm,
    transform: [{ rotate: '-3deg' }],
  },
});
