import { deviceLocation, type LocationService } from '@/services/location';

export const browserLocation: LocationService = {
  ...deviceLocation,

  // In a browser, expo-location accepts a cached reading of any age.
  async getPosition() {
    const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject),
    );
    return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
  },
};
