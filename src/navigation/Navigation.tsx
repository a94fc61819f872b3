import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { Toasts } from '@/components/ui/Toasts';
import { LockGate } from '@/lock/LockGate';
import { useSession } from '@/session/SessionContext';
import { useTheme } from '@/theme';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

interface Props {
  initialState?: InitialState;
}

export function Navigation({ initialState }: Props): ReactNode {
  const { session } = useSession();
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <LockGate>
        {session ? <SignedInNavigator /> : <SignedOutNavigator />}
        <Toasts />
      </LockGate>
    </NavigationContainer>
  );
}
