import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PendingInviteProvider } from '@/navigation/PendingInviteProvider';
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
            <PendingInviteProvider>
              <SessionProvider>
                <StoreProvider>
                  <ThemeProvider>{children}</ThemeProvider>
                </StoreProvider>
              </SessionProvider>
            </PendingInviteProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
