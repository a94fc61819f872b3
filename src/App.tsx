import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { iconFontAssets } from '@/components/ui/Icon';
import { CrashBoundary } from '@/crash/CrashBoundary';
import { Navigation } from '@/navigation/Navigation';
import type { Services } from '@/services/ServicesContext';
import { fontAssets } from '@/theme';

import { AppProviders } from './AppProviders';

// LockGate hides the splash screen once the stored state has loaded.
void SplashScreen.preventAutoHideAsync();

interface Props {
  services: Services;
}

export function App({ services }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  if (!areFontsLoaded && !fontError) {
    return null;
  }

  return (
    <CrashBoundary>
      <AppProviders services={services}>
        <Navigation />
      </AppProviders>
    </CrashBoundary>
  );
}
