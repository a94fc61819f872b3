import { createFakePermission, createFakeServices } from '@test/fakeServices';

import { readPermittedPosition, requestPosition } from './positioning';

test('reports switched-off services even when the permission reads as denied', async () => {
  const location = { ...createFakeServices().location, ...createFakePermission('denied') };
  location.areServicesEnabled.mockResolvedValue(false);

  expect(await requestPosition(location, 'precise')).toEqual({ failure: 'servicesOff' });
});

test('times out when no reading arrives', async () => {
  const { location } = createFakeServices();
  location.getPosition.mockReturnValue(new Promise(() => {}));

  const result = requestPosition(location, 'precise');
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual({ failure: 'noSignal' });
});

test('takes no unprompted reading without the permission', async () => {
  const { location } = createFakeServices();

  expect(await readPermittedPosition(location)).toBeNull();
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('takes no unprompted reading while location services are off', async () => {
  const { location } = createFakeServices();
  location.getPermission.mockResolvedValue('granted');
  location.areServicesEnabled.mockResolvedValue(false);

  await readPermittedPosition(location);

  expect(location.getPosition).not.toHaveBeenCalled();
});
