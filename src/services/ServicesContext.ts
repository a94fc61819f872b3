import { type ComponentType, createContext } from 'react';
import type { TextInputProps } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { LocationService } from './location';
import type { SecureStorage } from './secureStorage';

/** What the app needs from the device. The entry point passes the implementations in. */
export interface Services {
  apiUrl: string;
  location: LocationService;
  openSystemSettings: () => void;
  secureStorage: SecureStorage;
  /** The text input that moves a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
