import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { startCrashReporting } from '@/crash/crashReporting';
import { createDeviceServices } from '@/services/deviceServices';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built.');
}

const services = createDeviceServices(apiUrl);
registerRootComponent(() => createElement(App, { services }));
