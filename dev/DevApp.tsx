import { type ReactNode, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { Services } from '@/services/ServicesContext';

import { areDevToolsVisible } from './settings';
import { DevMenu } from './tools/DevMenu';
import { MessageBanner } from './tools/MessageBanner';
import { createSimulatedLocation } from './tools/simulatedLocation';

interface Props {
  services: Services;
}

/** The app with a location that can be simulated, the fake inbox and the developer menu. */
export function DevApp({ services }: Props): ReactNode {
  const [devServices] = useState(() => ({
    ...services,
    location: createSimulatedLocation(services.location),
  }));

  return (
    <SafeAreaProvider>
      <App services={devServices} />
      {areDevToolsVisible() && (
        <>
          <DevMenu
            services={devServices}
            onSimulateLocation={devServices.location.setCoordinates}
          />
          <MessageBanner apiUrl={services.apiUrl} />
        </>
      )}
    </SafeAreaProvider>
  );
}
