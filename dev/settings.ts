import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/** Reads a setting that the end-to-end tests store in the browser. */
function getOverride(name: string): string | null {
  return Platform.OS === 'web' ? localStorage.getItem(`dev.${name}`) : null;
}

/** The API runs on the machine that serves the bundle. */
export function getApiUrl(): string {
  const metroUrl =
    Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`;
  return getOverride('apiUrl') ?? `http://${new URL(metroUrl).hostname}:${API_PORT}`;
}

export function areDevToolsVisible(): boolean {
  return getOverride('tools') !== 'hidden';
}
