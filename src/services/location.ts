import * as Location from 'expo-location';

import type { PermissionService } from './permissions';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Position extends Coordinates {
  accuracyMeters: number;
}

export interface LocationService extends PermissionService {
  /** Returns whether location is switched on for the whole device. */
  areServicesEnabled(): Promise<boolean>;
  /** Takes one reading. Rejects if the permission is missing or location services are off. */
  getPosition(precision: 'precise' | 'approximate'): Promise<Position>;
}

export const deviceLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  areServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async getPosition(precision) {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: precision === 'precise' ? Location.Accuracy.High : Location.Accuracy.Balanced,
    });
    return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy ?? 0 };
  },
};
