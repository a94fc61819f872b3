import { type ComponentType, createContext } from 'react';
import type { TextInputProps } from 'react-native';
import type { Carousel } from 'react-native-reanimated-carousel';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { BiometricsService } from './biometrics';
import type { CameraService } from './camera';
import type { ContactsService } from './contacts';
import type { DateTimeInputProps } from './dateTimeInput';
import type { DisplayService } from './display';
import type { DocumentService } from './documents';
import type { FileService } from './files';
import type { HostedPageService } from './hostedPages';
import type { SubscribeToLinks } from './links';
import type { LocationService } from './location';
import type { MapService } from './maps';
import type { MediaLibraryService } from './mediaLibrary';
import type { MediaSourceService } from './mediaSources';
import type { PermissionService } from './permissions';
import type { ReminderService } from './reminders';
import type { SecureStorage } from './secureStorage';

/** What the app needs from the device. The entry point passes the implementations in. */
export interface Services {
  apiUrl: string;
  biometrics: BiometricsService;
  display: DisplayService;
  documents: DocumentService;
  camera: CameraService;
  contacts: ContactsService;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  files: FileService;
  hostedPages: HostedPageService;
  location: LocationService;
  maps: MapService;
  mediaLibrary: MediaLibraryService;
  mediaSources: MediaSourceService;
  microphone: PermissionService;
  openSystemSettings: () => void;
  reminders: ReminderService;
  secureStorage: SecureStorage;
  shareText: (text: string) => void;
  Carousel: typeof Carousel;
  /** The text input that moves a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  subscribeToLinks: SubscribeToLinks;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
