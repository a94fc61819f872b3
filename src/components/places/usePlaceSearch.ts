import { useMemo, useState } from 'react';

import type { QueryStatus } from '@/components/ui/QueryFallback';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isConnectionError } from '@/store/api/errors';
import type { PlaceCategory, PlacePublic } from '@/store/api/generated';
import { useListFavoritesQuery, useSearchPlacesQuery } from '@/store/api/places';
import { rankPlaces } from '@/utils/placeRanking';

import { getPlaceOrigin, type SearchOrigin, useDefaultOrigin } from './searchOrigin';

type PlaceTab = 'results' | 'favorites';

export interface PlaceSearchOptions {
  categories: PlaceCategory[];
  /** The search starts around this place, so it is the first suggestion. */
  currentPlace: PlacePublic | null;
}

export interface PlaceSearch {
  text: string;
  setText: (text: string) => void;
  category: PlaceCategory | null;
  setCategory: (category: PlaceCategory | null) => void;
  origin: SearchOrigin | null;
  setOrigin: (origin: SearchOrigin) => void;
  tab: PlaceTab;
  setTab: (tab: PlaceTab) => void;
  isOffline: boolean;
  /** The places of `tab`; the previous ones while a search loads. Undefined if there are none yet. */
  places: PlacePublic[] | undefined;
  /** The request behind `places`. */
  query: QueryStatus;
}

export function usePlaceSearch({ categories, currentPlace }: PlaceSearchOptions): PlaceSearch {
  const [text, setText] = useState('');
  const [category, setCategory] = useState<PlaceCategory | null>(null);
  const [chosenOrigin, setChosenOrigin] = useState(currentPlace && getPlaceOrigin(currentPlace));
  const [chosenTab, setChosenTab] = useState<PlaceTab | null>(null);
  const isOnline = useIsOnline();
  const defaultOrigin = useDefaultOrigin(chosenOrigin === null);
  const origin = chosenOrigin ?? defaultOrigin.origin;

  const searchText = useDebouncedValue(text.trim());
  const resultsQuery = useSearchPlacesQuery(
    { q: searchText, category, lat: origin?.lat, lon: origin?.lon },
    { skip: isOnline && defaultOrigin.isLoading },
  );
  const favoritesQuery = useListFavoritesQuery();
  const isOffline = !isOnline || isConnectionError(resultsQuery.error);
  const tab = chosenTab ?? (isOffline ? 'favorites' : 'results');

  const results = resultsQuery.isError || isOffline ? undefined : resultsQuery.data?.items;
  const favorites = useMemo(
    () => favoritesQuery.data && rankPlaces(favoritesQuery.data.items, searchText),
    [favoritesQuery.data, searchText],
  );
  // The server filters results by `category`. Offline, its chips are hidden.
  const listedCategories = category && tab === 'favorites' && !isOffline ? [category] : categories;

  return {
    text,
    setText(newText) {
      setText(newText);
      setChosenTab(null);
    },
    category,
    setCategory,
    origin,
    setOrigin(newOrigin) {
      setChosenOrigin(newOrigin);
      setChosenTab(null);
    },
    tab,
    setTab: setChosenTab,
    isOffline,
    places: (tab === 'results' ? results : favorites)?.filter((place) =>
      listedCategories.includes(place.category),
    ),
    query: tab === 'results' ? resultsQuery : favoritesQuery,
  };
}
