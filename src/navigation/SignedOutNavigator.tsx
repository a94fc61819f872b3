import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { SignInCodeScreen } from '@/screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';

import { Stack } from './Stack';

export function SignedOutNavigator(): ReactNode {
  return (
    <BottomSheetModalProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </Stack.Navigator>
    </BottomSheetModalProvider>
  );
}
