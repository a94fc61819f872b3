import {
  custom,
  enum as enumOf,
  type infer as Infer,
  minLength,
  object,
  refine,
  string,
  trim,
} from 'zod/mini';

import type { CityPublic } from '@/store/api/generated';
import { containsLink, parseCoordinates } from '@/utils/coordinates';
import { limitCodePoints } from '@/utils/formFields';
import { MAX_PLACE_NAME_LENGTH } from '@/utils/places';

const MAX_ADDRESS_LENGTH = 300;

const placeFields = object({
  name: string().check(
    trim(),
    minLength(1, 'Enter the place’s name.'),
    limitCodePoints(MAX_PLACE_NAME_LENGTH),
  ),
  category: enumOf(['restaurant', 'activity']),
  address: string().check(trim(), limitCodePoints(MAX_ADDRESS_LENGTH)),
  locationSource: enumOf(['city', 'pasted', 'device']),
  city: custom<CityPublic | null>(),
  pastedLocation: string(),
});

export type PlaceForm = Infer<typeof placeFields>;

function lacksCoordinates({ locationSource, pastedLocation }: PlaceForm): boolean {
  return locationSource === 'pasted' && parseCoordinates(pastedLocation) === null;
}

export const placeFormSchema = placeFields.check(
  refine((form) => form.locationSource !== 'city' || form.city !== null, {
    path: ['city'],
    error: 'Choose the town it’s in.',
  }),
  refine((form) => !(lacksCoordinates(form) && containsLink(form.pastedLocation)), {
    path: ['pastedLocation'],
    error:
      'That link has no coordinates in it. In your map app, press and hold the place, then copy its numbers.',
  }),
  refine((form) => !lacksCoordinates(form), {
    path: ['pastedLocation'],
    error: 'Paste a map link, or latitude then longitude, like 40.8497, 14.2633.',
  }),
);

export const EMPTY_PLACE_FORM: PlaceForm = {
  name: '',
  category: 'restaurant',
  address: '',
  locationSource: 'city',
  city: null,
  pastedLocation: '',
};
