import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { selectAppearance } from '@/store/slices/preferences';

import { darkTheme, lightTheme, ThemeContext } from './ThemeContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(selectAppearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
