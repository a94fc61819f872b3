import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { ChipRow } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { RecentRecipient } from '@/store/api/generated';
import { spacing } from '@/theme';
import { getFirstName } from '@/utils/names';
import { getRecipientName } from '@/utils/recipients';

const AVATAR_SIZE = 52;
const ITEM_WIDTH = 60;

/** A whole address does not fit under an avatar. */
function formatCaption({ name, phone, email }: RecentRecipient): string | undefined {
  if (name) {
    return getFirstName(name);
  }
  return phone ? `…${phone.slice(-4)}` : email?.split('@')[0];
}

interface Props {
  title: string;
  recipients: RecentRecipient[] | undefined;
  onChoose: (recipient: RecentRecipient) => void;
}

/** A row of avatars. It renders nothing without `recipients`. */
export function RecentRecipients({ title, recipients, onChoose }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (!recipients?.length) {
    return null;
  }

  return (
    <Section title={title}>
      <ChipRow>
        {recipients.map((recipient) => (
          <Touchable
            key={recipient.phone ?? recipient.email}
            aria-label={`${title}: ${getRecipientName(recipient)}`}
            onPress={() => onChoose(recipient)}
            style={[styles.item, { width: ITEM_WIDTH * Math.max(fontScale, 1) }]}
          >
            <Avatar name={getRecipientName(recipient)} size={AVATAR_SIZE} />
            <Text variant="secondary" color="text" align="center" numberOfLines={1}>
              {formatCaption(recipient)}
            </Text>
          </Touchable>
        ))}
      </ChipRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', gap: spacing.xs },
});
