import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { RequestError } from '@/components/ui/RequestError';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { usePositionRequest } from '@/hooks/usePositionRequest';
import { useSheet } from '@/hooks/useSheet';
import type { PlaceCreate, PlacePublic } from '@/store/api/generated';
import { useCreatePlaceMutation } from '@/store/api/places';
import { parseCoordinates } from '@/utils/coordinates';
import { joinAddressParts } from '@/utils/places';

import { CitySheet } from './CitySheet';
import { LocationFailureNotice } from './LocationFailureNotice';
import { CATEGORIES, VISITABLE_CATEGORIES } from './categories';
import { EMPTY_PLACE_FORM, type PlaceForm, placeFormSchema } from './placeForm';

const LOCATION_SOURCES = [
  { value: 'city', label: 'Town' },
  { value: 'pasted', label: 'Map link' },
  { value: 'device', label: 'I’m there' },
] as const;

type PlaceLocation = Pick<PlaceCreate, 'lat' | 'lon' | 'accuracyMeters' | 'cityId'>;

interface Props extends SheetControlProps {
  suggestedName: string;
  onAdded: (place: PlacePublic) => void;
}

/** The form's state lives outside the sheet's content, so closing the sheet loses no text. */
export function AddPlaceSheet({ suggestedName, onAdded, ...sheetProps }: Props): ReactNode {
  const [placeId, setPlaceId] = useState(() => randomUUID());
  const [createPlace, { error }] = useCreatePlaceMutation();
  const { locateDevice, isLocating, failure } = usePositionRequest('precise');
  const citySheet = useSheet();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: standardSchemaResolver(placeFormSchema),
    values: { ...EMPTY_PLACE_FORM, name: suggestedName },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: categoryField } = useController({ control, name: 'category' });
  const { field: sourceField } = useController({ control, name: 'locationSource' });
  const { field: cityField, fieldState: cityState } = useController({ control, name: 'city' });
  const city = cityField.value;

  async function resolveLocation(form: PlaceForm): Promise<PlaceLocation | null | undefined> {
    switch (form.locationSource) {
      case 'city':
        return { cityId: form.city?.id };
      case 'pasted':
        return parseCoordinates(form.pastedLocation);
      case 'device':
        return locateDevice();
    }
  }

  async function addPlace(form: PlaceForm): Promise<void> {
    const location = await resolveLocation(form);
    if (!location) {
      return;
    }
    const { name, category, address } = form;
    const { data: place } = await createPlace({
      placeCreate: { id: placeId, name, category, address, ...location },
    });
    if (place) {
      sheetProps.onClose();
      onAdded(place);
      setPlaceId(randomUUID());
      reset(EMPTY_PLACE_FORM, { keepDirtyValues: false });
    }
  }

  return (
    <>
      <Sheet title="Add a place" {...sheetProps}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          hint="Only you and the people you treat see it."
        />
        <ChipRow>
          {VISITABLE_CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={CATEGORIES[category].label}
              icon={CATEGORIES[category].icon}
              isSelected={category === categoryField.value}
              onPress={() => categoryField.onChange(category)}
            />
          ))}
        </ChipRow>
        <FormTextField
          control={control}
          name="address"
          label="Street address (optional)"
          autoCapitalize="words"
        />
        <Section title="Where is it?">
          <SegmentedControl
            options={LOCATION_SOURCES}
            value={sourceField.value}
            onChange={sourceField.onChange}
          />
          {sourceField.value === 'city' && (
            <>
              <Notice
                icon="earth-outline"
                tint="tintIndigo"
                title={city ? joinAddressParts(city.name, city.countryName) : 'Choose a town'}
                subtitle="The gift works anywhere in it."
                onPress={citySheet.open}
              />
              <ErrorText message={cityState.error?.message} />
            </>
          )}
          {sourceField.value === 'pasted' && (
            <FormTextField
              control={control}
              name="pastedLocation"
              label="Map link or coordinates"
              placeholder="40.8497, 14.2633"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
          {sourceField.value === 'device' &&
            (failure ? (
              <LocationFailureNotice failure={failure} purpose="pin the place where you are" />
            ) : (
              <Notice
                icon="navigate-outline"
                tint="tintGreen"
                title="Right where you are"
                subtitle="We’ll use your location once, to set the pin."
              />
            ))}
        </Section>
        <RequestError error={error} />
        <Button
          label={isLocating ? 'Finding you…' : 'Add place'}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(addPlace)}
        />
      </Sheet>
      <CitySheet title="Which town?" onSelect={cityField.onChange} {...citySheet.props} />
    </>
  );
}
