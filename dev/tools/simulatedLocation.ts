import type { Coordinates, LocationService } from '@/services/location';

const SIMULATED_ACCURACY_METERS = 10;

interface SimulatedLocation extends LocationService {
  /** Null returns to the device's own location. */
  setCoordinates: (coordinates: Coordinates | null) => void;
}

export function createSimulatedLocation(device: LocationService): SimulatedLocation {
  let coordinates: Coordinates | null = null;

  return {
    setCoordinates(newCoordinates) {
      coordinates = newCoordinates;
    },
    getPermission: async () => (coordinates ? 'granted' : device.getPermission()),
    requestPermission: async () => (coordinates ? 'granted' : device.requestPermission()),
    areServicesEnabled: async () => coordinates !== null || device.areServicesEnabled(),
    getPosition: async (precision) =>
      coordinates
        ? { lat: coordinates.lat, lon: coordinates.lon, accuracyMeters: SIMULATED_ACCURACY_METERS }
        : device.getPosition(precision),
  };
}
