import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { toast } from 'sonner-native';

/** Opens the mail app, or copies `address` if the phone has none. */
export async function composeEmail(address: string, subject: string): Promise<void> {
  try {
    await openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}`);
  } catch {
    await setStringAsync(address);
    toast(`Write to ${address}`, { description: 'We copied the address for you.' });
  }
}
