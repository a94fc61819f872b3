import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { type Services, ServicesContext } from '@/services/ServicesContext';
import { SessionProvider } from '@/session/SessionProvider';
import { StoreProvider } from '@/store/StoreProvider';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface Props extends PropsWithChildren {
  services: Services;
}

export function AppProviders({ services, children }: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SessionProvider>
              <StoreProvider>
                <ThemeProvider>{children}</ThemeProvider>
              </StoreProvider>
            </SessionProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
