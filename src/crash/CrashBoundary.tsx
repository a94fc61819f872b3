import { ErrorBoundary } from '@sentry/react-native';
import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren, ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

/** Reports an error in `children`, and offers to remount them from their stored state. */
export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  return (
    <ErrorBoundary
      // After an error at launch, the splash screen would cover the fallback.
      onError={() => SplashScreen.hide()}
      fallback={({ resetError }) => <CrashScreen onRestart={resetError} />}
    >
      {children}
    </ErrorBoundary>
  );
}
