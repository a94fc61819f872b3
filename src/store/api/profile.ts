import { generatedApi } from './generated';
import { KEEP_CACHED } from './offlineCache';

export const profileApi = generatedApi.enhanceEndpoints({
  endpoints: { getProfile: KEEP_CACHED },
});

export const { useGetProfileQuery, useUpdateProfileMutation } = profileApi;
