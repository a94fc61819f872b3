import { registerRootComponent } from 'expo';
import { lazy, type ReactNode, Suspense } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/services/ServicesContext';

import { getApiUrl } from './settings';

async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { loadBrowserServices } = await import('./browser/browserServices');
    return loadBrowserServices(getApiUrl());
  }
  const { createDeviceServices } = await import('@/services/deviceServices');
  return createDeviceServices(getApiUrl());
}

// The app is imported after the services, because a browser must load Skia first.
const LoadedApp = lazy(async () => {
  const services = await loadServices();
  const { DevApp } = await import('./DevApp');
  return { default: () => <DevApp services={services} /> };
});

function Root(): ReactNode {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}

registerRootComponent(Root);
