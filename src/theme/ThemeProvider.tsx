import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectAppearance } from '@/store/slices/preferences';

import { darkTheme, lightTheme, ThemeContext } from './ThemeContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { display } = useServices();
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(selectAppearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => display.setAppearance(appearance), [display, appearance]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
