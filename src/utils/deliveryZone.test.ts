import { createDraft } from '@/store/slices/drafts';
import { buildPlace } from '@test/factories/places';

import { moveDeliveryToZone } from './deliveryZone';

test('moves a time without a zone to the same clock time at the place', () => {
  const draft = createDraft({ deliverAt: '2027-03-19T09:00:00Z' });

  expect(moveDeliveryToZone(draft, 'Asia/Tokyo')).toEqual({
    deliverAt: '2027-03-19T00:00:00.000Z',
    deliverTimeZone: 'Asia/Tokyo',
  });
});

test('follows a second change of place', () => {
  const draft = createDraft({
    place: buildPlace({ timeZone: 'Asia/Tokyo' }),
    deliverAt: '2027-03-19T00:00:00Z',
    deliverTimeZone: 'Asia/Tokyo',
  });

  expect(moveDeliveryToZone(draft, 'America/New_York').deliverAt).toBe('2027-03-19T13:00:00.000Z');
});

test('keeps a zone that the sender chose', () => {
  const draft = createDraft({
    place: buildPlace({ timeZone: 'Europe/Rome' }),
    deliverAt: '2027-03-19T00:00:00Z',
    deliverTimeZone: 'Asia/Tokyo',
  });

  expect(moveDeliveryToZone(draft, 'America/New_York')).toEqual({});
});

test('delivers now if the time has passed at the place', () => {
  const draft = createDraft({ deliverAt: '2027-03-10T15:00:00Z' });

  expect(moveDeliveryToZone(draft, 'Asia/Tokyo').deliverAt).toBeNull();
});

test('leaves an unscheduled draft unchanged', () => {
  expect(moveDeliveryToZone(createDraft(), 'Asia/Tokyo')).toEqual({});
});
