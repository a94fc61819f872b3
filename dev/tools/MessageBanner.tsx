import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/theme';

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 15_000;

interface Message {
  id: number;
  address: string;
  text: string;
}

async function fetchLatestMessage(apiUrl: string): Promise<Message | null> {
  const response = await fetch(`${apiUrl}/dev/messages`);
  const { items }: { items: Message[] } = await response.json();
  return items[0] ?? null;
}

/** Shows each SMS and e-mail that the server's fake senders receive. */
export function MessageBanner({ apiUrl }: { apiUrl: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<Message | null>(null);

  useEffect(() => {
    // Undefined until the first response, whose message predates this run of the app.
    let previousMessage: Message | null | undefined;

    async function pollMessages(): Promise<void> {
      const latestMessage = await fetchLatestMessage(apiUrl).catch(() => previousMessage);
      if (
        latestMessage &&
        previousMessage !== undefined &&
        latestMessage.id !== previousMessage?.id
      ) {
        setMessage(latestMessage);
      }
      previousMessage = latestMessage;
    }

    void pollMessages();
    const interval = setInterval(pollMessages, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [apiUrl]);

  useEffect(() => {
    const timeout = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View style={[styles.banner, { top: insets.top + spacing.sm }]}>
      <Notice
        icon="chatbubble-outline"
        tint="tintBlue"
        title={`Fake message to ${message.address}`}
        subtitle={message.text}
        action={
          <IconButton icon="close" label="Dismiss message" onPress={() => setMessage(null)} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: spacing.sm, right: spacing.sm },
});
