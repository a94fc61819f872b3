import type { AppThunk } from '@/store/types';
import { rankPlaces } from '@/utils/placeRanking';

import { generatedApi, type ItemListPlacePublic, type PlacePublic } from './generated';
import { KEEP_CACHED } from './offlineCache';

const placesApi = generatedApi.enhanceEndpoints({
  endpoints: {
    searchPlaces: {
      transformResponse: (response: ItemListPlacePublic, _meta, { q }) => ({
        ...response,
        items: rankPlaces(response.items, q ?? ''),
      }),
    },
    listFavorites: KEEP_CACHED,
    getMapCoverage: KEEP_CACHED,
  },
});

/** Reads the cached favorites without requesting them. */
export function useIsFavorite(placeId: string): boolean {
  const { data: favorites } = placesApi.endpoints.listFavorites.useQueryState();
  return favorites?.items.some(({ id }) => id === placeId) ?? false;
}

/** Updates the cached favorites at once. If the request fails, restores them and rejects. */
export function setFavorite(place: PlacePublic, isFavorite: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const patch = dispatch(
      placesApi.util.updateQueryData('listFavorites', undefined, (favorites) => {
        const otherPlaces = favorites.items.filter(({ id }) => id !== place.id);
        favorites.items = isFavorite ? [place, ...otherPlaces] : otherPlaces;
      }),
    );
    const { addFavorite, removeFavorite } = placesApi.endpoints;
    const endpoint = isFavorite ? addFavorite : removeFavorite;
    try {
      await dispatch(endpoint.initiate({ placeId: place.id }, { track: false })).unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  };
}

export const {
  useCreatePlaceMutation,
  useGetMapCoverageQuery,
  useListFavoritesQuery,
  useSearchCitiesQuery,
  useSearchPlacesQuery,
} = placesApi;
