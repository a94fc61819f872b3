import { generatedApi } from './generated';

const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    // Nothing changes until the code is verified.
    sendEmailCode: { invalidatesTags: [] },
    // The session ends with the account, so a refetch would be refused.
    deleteAccount: { invalidatesTags: (_, error) => (error ? ['profile'] : []) },
    updateNotificationPreferences: {
      onQueryStarted({ notificationPreferences }, { dispatch, queryFulfilled }) {
        const optimisticUpdate = dispatch(
          generatedApi.util.updateQueryData(
            'getNotificationPreferences',
            undefined,
            () => notificationPreferences,
          ),
        );
        queryFulfilled.catch(optimisticUpdate.undo);
      },
    },
  },
});

export const {
  useDeleteAccountMutation,
  useGetDeletionStatusQuery,
  useGetInviteQuery,
  useGetNotificationPreferencesQuery,
  useRemoveEmailMutation,
  useRevokeAllSessionsMutation,
  useSendEmailCodeMutation,
  useUpdateNotificationPreferencesMutation,
  useVerifyEmailCodeMutation,
} = accountApi;
