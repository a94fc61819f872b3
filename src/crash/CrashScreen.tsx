import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { darkTheme, lightTheme, SCREEN_MARGIN, ThemeContext } from '@/theme';

interface Props {
  onRestart: () => void;
}

/** Uses none of the app's providers, because any of them may be what failed. */
export function CrashScreen({ onRestart }: Props): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <ScrollView
        style={{ backgroundColor: theme.colors.background }}
        contentContainerStyle={styles.content}
      >
        <EmptyState
          icon="bandage-outline"
          tint="tintOrange"
          title="We dropped something"
          message="Sorry, Pinpost hit a problem. Your wallet, Drops and saved drafts are safe."
          action={<Button label="Restart Pinpost" icon="refresh" onPress={onRestart} />}
        />
      </ScrollView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SCREEN_MARGIN },
});
