import type { LocationService, Position } from '@/services/location';

// expo-location waits for a fix indefinitely.
const POSITION_TIMEOUT_MS = 20_000;

export type Precision = Parameters<LocationService['getPosition']>[0];

export type LocationFailure = 'denied' | 'servicesOff' | 'noSignal';

/** The text of the failures that read the same on every screen. */
export const LOCATION_FAILURE_TEXTS = {
  servicesOff: {
    title: 'Location services are off',
    subtitle: 'Turn on Location in your phone’s settings, then try again.',
  },
  noSignal: {
    title: 'No location signal',
    subtitle: 'Step outside or near a window, then try again.',
  },
};

type PositionResult =
  { position: Position; failure?: undefined } | { position?: undefined; failure: LocationFailure };

function readPosition(location: LocationService, precision: Precision): Promise<Position | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    location
      .getPosition(precision)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

/** Takes one reading, prompting for the permission if necessary. */
export async function requestPosition(
  location: LocationService,
  precision: Precision,
): Promise<PositionResult> {
  const isGranted = (await location.requestPermission()) === 'granted';
  const position = isGranted ? await readPosition(location, precision) : null;
  if (position) {
    return { position };
  }
  // iOS reports the permission as denied while location services are off.
  if (!(await location.areServicesEnabled())) {
    return { failure: 'servicesOff' };
  }
  return { failure: isGranted ? 'noSignal' : 'denied' };
}

/** Takes one reading without any prompt. Android would show one if location services were off. */
export async function readPermittedPosition(location: LocationService): Promise<Position | null> {
  const isAvailable =
    (await location.getPermission()) === 'granted' && (await location.areServicesEnabled());
  return isAvailable ? readPosition(location, 'approximate') : null;
}
