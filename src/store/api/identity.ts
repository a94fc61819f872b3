import { generatedApi, type SubmitIdentityCheckApiArg } from './generated';

/** The request carries a photo, which a slow connection cannot send in the usual 15 seconds. */
const UPLOAD_TIMEOUT_MS = 180_000;

const identityApi = generatedApi.enhanceEndpoints({
  endpoints: {
    submitIdentityCheck: {
      query({ identityCheckForm }: SubmitIdentityCheckApiArg) {
        const body = new FormData();
        Object.entries(identityCheckForm).forEach(([name, value]) => body.append(name, value));
        return { url: '/me/identity-check', method: 'POST', body, timeout: UPLOAD_TIMEOUT_MS };
      },

      // Shows the new status without waiting for the profile's refetch.
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const check = (await queryFulfilled.catch(() => undefined))?.data;
        if (check) {
          dispatch(
            generatedApi.util.updateQueryData('getProfile', undefined, (profile) => {
              profile.kycStatus = check.status;
              profile.kycReason = check.rejectionReason;
            }),
          );
        }
      },
    },
  },
});

export const { useGetIdentityCheckQuery, useSubmitIdentityCheckMutation } = identityApi;
