// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { emptyApi as api } from '@/store/api/base';
export const addTagTypes = [
  'profile',
  'drops',
  'notifications',
  'wallet',
  'auth',
  'config',
  'contacts',
  'health',
  'media',
  'places',
  'cities',
  'favorites',
  'replies',
  'safety',
  'maps',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['profile'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['profile'],
      }),
      updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.profileUpdate,
        }),
        invalidatesTags: ['profile'],
      }),
      sendEmailCode: build.mutation<SendEmailCodeApiResponse, SendEmailCodeApiArg>({
        query: (queryArg) => ({
          url: `/me/email/code`,
          method: 'POST',
          body: queryArg.emailCodeRequest,
        }),
        invalidatesTags: ['profile'],
      }),
      verifyEmailCode: build.mutation<VerifyEmailCodeApiResponse, VerifyEmailCodeApiArg>({
        query: (queryArg) => ({
          url: `/me/email/verify`,
          method: 'POST',
          body: queryArg.emailVerificationRequest,
        }),
        invalidatesTags: ['profile', 'drops', 'notifications'],
      }),
      removeEmail: build.mutation<RemoveEmailApiResponse, RemoveEmailApiArg>({
        query: () => ({ url: `/me/email`, method: 'DELETE' }),
        invalidatesTags: ['profile'],
      }),
      getDeletionStatus: build.query<GetDeletionStatusApiResponse, GetDeletionStatusApiArg>({
        query: () => ({ url: `/me/deletion` }),
        providesTags: ['profile', 'drops', 'wallet'],
      }),
      sendSignInCode: build.mutation<SendSignInCodeApiResponse, SendSignInCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: 'POST',
          body: queryArg.signInCodeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      revokeSession: build.mutation<RevokeSessionApiResponse, RevokeSessionApiArg>({
        query: () => ({ url: `/auth/session`, method: 'DELETE' }),
        invalidatesTags: ['auth'],
      }),
      revokeAllSessions: build.mutation<RevokeAllSessionsApiResponse, RevokeAllSessionsApiArg>({
        query: () => ({ url: `/auth/sessions`, method: 'DELETE' }),
        invalidatesTags: ['auth'],
      }),
      startBankLink: build.mutation<StartBankLinkApiResponse, StartBankLinkApiArg>({
        query: (queryArg) => ({
          url: `/wallet/bank-link-sessions`,
          method: 'POST',
          body: queryArg.bankLinkRequest,
        }),
        invalidatesTags: ['wallet'],
      }),
      completeBankLink: build.mutation<CompleteBankLinkApiResponse, CompleteBankLinkApiArg>({
        query: (queryArg) => ({
          url: `/wallet/bank-link-sessions/${encodeURIComponent(String(queryArg.linkSessionId))}/complete`,
          method: 'POST',
        }),
        invalidatesTags: ['wallet'],
      }),
      listBankLinks: build.query<ListBankLinksApiResponse, ListBankLinksApiArg>({
        query: () => ({ url: `/wallet/bank-links` }),
        providesTags: ['wallet'],
      }),
      removeBankLink: build.mutation<RemoveBankLinkApiResponse, RemoveBankLinkApiArg>({
        query: (queryArg) => ({
          url: `/wallet/bank-links/${encodeURIComponent(String(queryArg.bankLinkId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['wallet'],
      }),
      getAppConfig: build.query<GetAppConfigApiResponse, GetAppConfigApiArg>({
        query: () => ({ url: `/config` }),
        providesTags: ['config'],
      }),
      listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
        query: (queryArg) => ({
          url: `/contacts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['contacts'],
      }),
      listBirthdayContacts: build.query<
        ListBirthdayContactsApiResponse,
        ListBirthdayContactsApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/birthdays`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['contacts'],
      }),
      listRecentRecipients: build.query<
        ListRecentRecipientsApiResponse,
        ListRecentRecipientsApiArg
      >({
        query: () => ({ url: `/contacts/recent` }),
        providesTags: ['contacts', 'drops'],
      }),
      saveContact: build.mutation<SaveContactApiResponse, SaveContactApiArg>({
        query: (queryArg) => ({
          url: `/contacts/${encodeURIComponent(String(queryArg.contactId))}`,
          method: 'PUT',
          body: queryArg.contactUpdate,
        }),
        invalidatesTags: ['contacts'],
      }),
      deleteContact: build.mutation<DeleteContactApiResponse, DeleteContactApiArg>({
        query: (queryArg) => ({
          url: `/contacts/${encodeURIComponent(String(queryArg.contactId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['contacts'],
      }),
      importContacts: build.mutation<ImportContactsApiResponse, ImportContactsApiArg>({
        query: (queryArg) => ({
          url: `/contacts/imports/${encodeURIComponent(String(queryArg.importId))}`,
          method: 'POST',
          body: queryArg.contactImportBatch,
        }),
        invalidatesTags: ['contacts'],
      }),
      undoContactImport: build.mutation<UndoContactImportApiResponse, UndoContactImportApiArg>({
        query: (queryArg) => ({
          url: `/contacts/imports/${encodeURIComponent(String(queryArg.importId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['contacts'],
      }),
      listDrops: build.query<ListDropsApiResponse, ListDropsApiArg>({
        query: (queryArg) => ({
          url: `/drops`,
          params: {
            role: queryArg.role,
            status: queryArg.status,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['drops'],
      }),
      countUnreadDrops: build.query<CountUnreadDropsApiResponse, CountUnreadDropsApiArg>({
        query: () => ({ url: `/drops/unread` }),
        providesTags: ['drops'],
      }),
      getDrop: build.query<GetDropApiResponse, GetDropApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}`,
        }),
        providesTags: ['drops'],
      }),
      saveDraft: build.mutation<SaveDraftApiResponse, SaveDraftApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}`,
          method: 'PUT',
          body: queryArg.draftUpdate,
        }),
        invalidatesTags: ['drops'],
      }),
      deleteDraft: build.mutation<DeleteDraftApiResponse, DeleteDraftApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['drops'],
      }),
      sendDrop: build.mutation<SendDropApiResponse, SendDropApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}/send`,
          method: 'POST',
          body: queryArg.sendRequest,
        }),
        invalidatesTags: ['drops'],
      }),
      rescheduleDrop: build.mutation<RescheduleDropApiResponse, RescheduleDropApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}/reschedule`,
          method: 'POST',
          body: queryArg.rescheduleRequest,
        }),
        invalidatesTags: ['drops'],
      }),
      deliverDropNow: build.mutation<DeliverDropNowApiResponse, DeliverDropNowApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}/deliver`,
          method: 'POST',
        }),
        invalidatesTags: ['drops'],
      }),
      openDrop: build.mutation<OpenDropApiResponse, OpenDropApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}/open`,
          method: 'POST',
        }),
        invalidatesTags: ['drops'],
      }),
      cancelDrop: build.mutation<CancelDropApiResponse, CancelDropApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['drops'],
      }),
      getLiveness: build.query<GetLivenessApiResponse, GetLivenessApiArg>({
        query: () => ({ url: `/health/live` }),
        providesTags: ['health'],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/health/ready` }),
        providesTags: ['health'],
      }),
      getIdentityCheck: build.query<GetIdentityCheckApiResponse, GetIdentityCheckApiArg>({
        query: () => ({ url: `/me/identity-check` }),
        providesTags: ['profile'],
      }),
      submitIdentityCheck: build.mutation<
        SubmitIdentityCheckApiResponse,
        SubmitIdentityCheckApiArg
      >({
        query: (queryArg) => ({
          url: `/me/identity-check`,
          method: 'POST',
          body: queryArg.identityCheckForm,
        }),
        invalidatesTags: ['profile'],
      }),
      createUpload: build.mutation<CreateUploadApiResponse, CreateUploadApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: 'POST',
          body: queryArg.uploadCreate,
        }),
        invalidatesTags: ['media'],
      }),
      uploadChunk: build.mutation<UploadChunkApiResponse, UploadChunkApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.mediaId))}`,
          method: 'PUT',
          body: queryArg.body,
          headers: {
            'content-range': queryArg['content-range'],
          },
        }),
        invalidatesTags: ['media'],
      }),
      downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.mediaId))}`,
        }),
        providesTags: ['media'],
      }),
      downloadThumbnail: build.query<DownloadThumbnailApiResponse, DownloadThumbnailApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.mediaId))}/thumbnail`,
        }),
        providesTags: ['media'],
      }),
      getNotificationPreferences: build.query<
        GetNotificationPreferencesApiResponse,
        GetNotificationPreferencesApiArg
      >({
        query: () => ({ url: `/me/notifications` }),
        providesTags: ['notifications'],
      }),
      updateNotificationPreferences: build.mutation<
        UpdateNotificationPreferencesApiResponse,
        UpdateNotificationPreferencesApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notifications`,
          method: 'PUT',
          body: queryArg.notificationPreferences,
        }),
        invalidatesTags: ['notifications'],
      }),
      getInvite: build.query<GetInviteApiResponse, GetInviteApiArg>({
        query: (queryArg) => ({
          url: `/invites/${encodeURIComponent(String(queryArg.dropId))}`,
        }),
        providesTags: ['drops'],
      }),
      resendInvite: build.mutation<ResendInviteApiResponse, ResendInviteApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}/resend`,
          method: 'POST',
        }),
        invalidatesTags: ['drops'],
      }),
      copyDropToDraft: build.mutation<CopyDropToDraftApiResponse, CopyDropToDraftApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}/copy`,
          method: 'POST',
          body: queryArg.draftCopyRequest,
        }),
        invalidatesTags: ['drops'],
      }),
      searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
        query: (queryArg) => ({
          url: `/places`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
            q: queryArg.q,
            category: queryArg.category,
          },
        }),
        providesTags: ['places'],
      }),
      createPlace: build.mutation<CreatePlaceApiResponse, CreatePlaceApiArg>({
        query: (queryArg) => ({
          url: `/places`,
          method: 'POST',
          body: queryArg.placeCreate,
        }),
        invalidatesTags: ['places'],
      }),
      searchCities: build.query<SearchCitiesApiResponse, SearchCitiesApiArg>({
        query: (queryArg) => ({
          url: `/cities`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
            q: queryArg.q,
          },
        }),
        providesTags: ['cities'],
      }),
      listFavorites: build.query<ListFavoritesApiResponse, ListFavoritesApiArg>({
        query: () => ({ url: `/favorites` }),
        providesTags: ['favorites'],
      }),
      addFavorite: build.mutation<AddFavoriteApiResponse, AddFavoriteApiArg>({
        query: (queryArg) => ({
          url: `/favorites/${encodeURIComponent(String(queryArg.placeId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['favorites'],
      }),
      removeFavorite: build.mutation<RemoveFavoriteApiResponse, RemoveFavoriteApiArg>({
        query: (queryArg) => ({
          url: `/favorites/${encodeURIComponent(String(queryArg.placeId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['favorites'],
      }),
      checkInDrop: build.mutation<CheckInDropApiResponse, CheckInDropApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}/check-in`,
          method: 'POST',
          body: queryArg.checkInRequest,
        }),
        invalidatesTags: ['drops'],
      }),
      moveDrop: build.mutation<MoveDropApiResponse, MoveDropApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}/move`,
          method: 'POST',
          body: queryArg.moveRequest,
        }),
        invalidatesTags: ['drops'],
      }),
      listReplies: build.query<ListRepliesApiResponse, ListRepliesApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}/replies`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['replies'],
      }),
      createReply: build.mutation<CreateReplyApiResponse, CreateReplyApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}/replies`,
          method: 'POST',
          body: queryArg.replyCreate,
        }),
        invalidatesTags: ['replies'],
      }),
      markRepliesRead: build.mutation<MarkRepliesReadApiResponse, MarkRepliesReadApiArg>({
        query: (queryArg) => ({
          url: `/drops/${encodeURIComponent(String(queryArg.dropId))}/replies/read`,
          method: 'POST',
        }),
        invalidatesTags: ['replies'],
      }),
      listBlockedPeople: build.query<ListBlockedPeopleApiResponse, ListBlockedPeopleApiArg>({
        query: (queryArg) => ({
          url: `/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['safety'],
      }),
      blockPerson: build.mutation<BlockPersonApiResponse, BlockPersonApiArg>({
        query: (queryArg) => ({
          url: `/blocks`,
          method: 'POST',
          body: queryArg.blockRequest,
        }),
        invalidatesTags: ['safety'],
      }),
      unblockPerson: build.mutation<UnblockPersonApiResponse, UnblockPersonApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['safety', 'drops', 'replies'],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          method: 'POST',
          body: queryArg.reportCreate,
        }),
        invalidatesTags: ['safety'],
      }),
      listStatements: build.query<ListStatementsApiResponse, ListStatementsApiArg>({
        query: () => ({ url: `/wallet/statements` }),
        providesTags: ['wallet'],
      }),
      downloadStatement: build.query<DownloadStatementApiResponse, DownloadStatementApiArg>({
        query: (queryArg) => ({
          url: `/wallet/statements/${encodeURIComponent(String(queryArg.month))}`,
        }),
        providesTags: ['wallet'],
      }),
      getMapCoverage: build.query<GetMapCoverageApiResponse, GetMapCoverageApiArg>({
        query: (queryArg) => ({
          url: `/tiles/coverage`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
          },
        }),
        providesTags: ['maps'],
      }),
      getMapTile: build.query<GetMapTileApiResponse, GetMapTileApiArg>({
        query: (queryArg) => ({
          url: `/tiles/${encodeURIComponent(String(queryArg.z))}/${encodeURIComponent(String(queryArg.x))}/${encodeURIComponent(String(queryArg.y))}.png`,
        }),
        providesTags: ['maps'],
      }),
      createTopup: build.mutation<CreateTopupApiResponse, CreateTopupApiArg>({
        query: (queryArg) => ({
          url: `/wallet/topups`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['wallet'],
      }),
      getTopup: build.query<GetTopupApiResponse, GetTopupApiArg>({
        query: (queryArg) => ({
          url: `/wallet/topups/${encodeURIComponent(String(queryArg.topupId))}`,
        }),
        providesTags: ['wallet'],
      }),
      completeTopup: build.mutation<CompleteTopupApiResponse, CompleteTopupApiArg>({
        query: (queryArg) => ({
          url: `/wallet/topups/${encodeURIComponent(String(queryArg.topupId))}/complete`,
          method: 'POST',
        }),
        invalidatesTags: ['wallet'],
      }),
      createWithdrawal: build.mutation<CreateWithdrawalApiResponse, CreateWithdrawalApiArg>({
        query: (queryArg) => ({
          url: `/wallet/withdrawals`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['wallet'],
      }),
      getWallet: build.query<GetWalletApiResponse, GetWalletApiArg>({
        query: () => ({ url: `/wallet` }),
        providesTags: ['wallet'],
      }),
      listTransactions: build.query<ListTransactionsApiResponse, ListTransactionsApiArg>({
        query: (queryArg) => ({
          url: `/wallet/transactions`,
          params: {
            type: queryArg['type'],
            month: queryArg.month,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['wallet'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetProfileApiResponse = /** status 200 Successful Response */ Profile;
export type GetProfileApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Successful Response */ Profile;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type SendEmailCodeApiResponse = unknown;
export type SendEmailCodeApiArg = {
  emailCodeRequest: EmailCodeRequest;
};
export type VerifyEmailCodeApiResponse = /** status 200 Successful Response */ Profile;
export type VerifyEmailCodeApiArg = {
  emailVerificationRequest: EmailVerificationRequest;
};
export type RemoveEmailApiResponse = /** status 200 Successful Response */ Profile;
export type RemoveEmailApiArg = void;
export type GetDeletionStatusApiResponse = /** status 200 Successful Response */ DeletionStatus;
export type GetDeletionStatusApiArg = void;
export type SendSignInCodeApiResponse = unknown;
export type SendSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type VerifySignInCodeApiResponse = /** status 200 Successful Response */ SignInResult;
export type VerifySignInCodeApiArg = {
  signInRequest: SignInRequest;
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = void;
export type RevokeAllSessionsApiResponse = unknown;
export type RevokeAllSessionsApiArg = void;
export type StartBankLinkApiResponse = /** status 200 Successful Response */ BankLinkSessionPublic;
export type StartBankLinkApiArg = {
  bankLinkRequest: BankLinkRequest;
};
export type CompleteBankLinkApiResponse = /** status 200 Successful Response */ BankLinkResult;
export type CompleteBankLinkApiArg = {
  linkSessionId: string;
};
export type ListBankLinksApiResponse = /** status 200 Successful Response */ ItemListBankLinkPublic;
export type ListBankLinksApiArg = void;
export type RemoveBankLinkApiResponse = unknown;
export type RemoveBankLinkApiArg = {
  bankLinkId: string;
};
export type GetAppConfigApiResponse = /** status 200 Successful Response */ AppConfig;
export type GetAppConfigApiArg = void;
export type ListContactsApiResponse = /** status 200 Successful Response */ ItemListContactPublic;
export type ListContactsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListBirthdayContactsApiResponse =
  /** status 200 Successful Response */ ItemListContactPublic;
export type ListBirthdayContactsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListRecentRecipientsApiResponse =
  /** status 200 Successful Response */ ItemListRecentRecipient;
export type ListRecentRecipientsApiArg = void;
export type SaveContactApiResponse = /** status 200 Successful Response */ ContactPublic;
export type SaveContactApiArg = {
  contactId: string;
  contactUpdate: ContactUpdate;
};
export type DeleteContactApiResponse = unknown;
export type DeleteContactApiArg = {
  contactId: string;
};
export type ImportContactsApiResponse = /** status 200 Successful Response */ ContactImportResult;
export type ImportContactsApiArg = {
  importId: string;
  contactImportBatch: ContactImportBatch;
};
export type UndoContactImportApiResponse = unknown;
export type UndoContactImportApiArg = {
  importId: string;
};
export type ListDropsApiResponse = /** status 200 Successful Response */ ItemListDropSummary;
export type ListDropsApiArg = {
  role: DropRole;
  status?: DropStatus[] | null;
  cursor?: string | null;
  limit?: number;
};
export type CountUnreadDropsApiResponse = /** status 200 Successful Response */ UnreadCounts;
export type CountUnreadDropsApiArg = void;
export type GetDropApiResponse = /** status 200 Successful Response */ DropDetail;
export type GetDropApiArg = {
  dropId: string;
};
export type SaveDraftApiResponse = /** status 200 Successful Response */ DropDetail;
export type SaveDraftApiArg = {
  dropId: string;
  draftUpdate: DraftUpdate;
};
export type DeleteDraftApiResponse = unknown;
export type DeleteDraftApiArg = {
  dropId: string;
};
export type SendDropApiResponse = /** status 200 Successful Response */ DropDetail;
export type SendDropApiArg = {
  dropId: string;
  sendRequest: SendRequest;
};
export type RescheduleDropApiResponse = /** status 200 Successful Response */ DropDetail;
export type RescheduleDropApiArg = {
  dropId: string;
  rescheduleRequest: RescheduleRequest;
};
export type DeliverDropNowApiResponse = /** status 200 Successful Response */ DropDetail;
export type DeliverDropNowApiArg = {
  dropId: string;
};
export type OpenDropApiResponse = /** status 200 Successful Response */ DropDetail;
export type OpenDropApiArg = {
  dropId: string;
};
export type CancelDropApiResponse = /** status 200 Successful Response */ DropDetail;
export type CancelDropApiArg = {
  dropId: string;
};
export type GetLivenessApiResponse = /** status 200 Successful Response */ Health;
export type GetLivenessApiArg = void;
export type GetReadinessApiResponse = /** status 200 Successful Response */ Health;
export type GetReadinessApiArg = void;
export type GetIdentityCheckApiResponse =
  /** status 200 Successful Response */ IdentityCheckSummary;
export type GetIdentityCheckApiArg = void;
export type SubmitIdentityCheckApiResponse =
  /** status 200 Successful Response */ IdentityCheckSummary;
export type SubmitIdentityCheckApiArg = {
  identityCheckForm: IdentityCheckForm;
};
export type CreateUploadApiResponse = /** status 200 Successful Response */ UploadStatus;
export type CreateUploadApiArg = {
  uploadCreate: UploadCreate;
};
export type UploadChunkApiResponse = /** status 200 Successful Response */ UploadStatus;
export type UploadChunkApiArg = {
  mediaId: string;
  /** bytes FIRST-LAST/TOTAL */
  'content-range': string;
  body: Blob;
};
export type DownloadMediaApiResponse =
  /** status 200 Successful Response */ Blob | /** status 206 Partial Content */ Blob;
export type DownloadMediaApiArg = {
  mediaId: string;
};
export type DownloadThumbnailApiResponse = /** status 200 Successful Response */ Blob;
export type DownloadThumbnailApiArg = {
  mediaId: string;
};
export type GetNotificationPreferencesApiResponse =
  /** status 200 Successful Response */ NotificationPreferences;
export type GetNotificationPreferencesApiArg = void;
export type UpdateNotificationPreferencesApiResponse =
  /** status 200 Successful Response */ NotificationPreferences;
export type UpdateNotificationPreferencesApiArg = {
  notificationPreferences: NotificationPreferences;
};
export type GetInviteApiResponse = /** status 200 Successful Response */ Invite;
export type GetInviteApiArg = {
  dropId: string;
};
export type ResendInviteApiResponse = /** status 200 Successful Response */ DropDetail;
export type ResendInviteApiArg = {
  dropId: string;
};
export type CopyDropToDraftApiResponse = /** status 200 Successful Response */ DropDetail;
export type CopyDropToDraftApiArg = {
  dropId: string;
  draftCopyRequest: DraftCopyRequest;
};
export type SearchPlacesApiResponse = /** status 200 Successful Response */ ItemListPlacePublic;
export type SearchPlacesApiArg = {
  lat?: number | null;
  lon?: number | null;
  q?: string;
  category?: PlaceCategory | null;
};
export type CreatePlaceApiResponse = /** status 200 Successful Response */ PlacePublic;
export type CreatePlaceApiArg = {
  placeCreate: PlaceCreate;
};
export type SearchCitiesApiResponse = /** status 200 Successful Response */ ItemListCityPublic;
export type SearchCitiesApiArg = {
  lat?: number | null;
  lon?: number | null;
  q?: string;
};
export type ListFavoritesApiResponse = /** status 200 Successful Response */ ItemListPlacePublic;
export type ListFavoritesApiArg = void;
export type AddFavoriteApiResponse = unknown;
export type AddFavoriteApiArg = {
  placeId: string;
};
export type RemoveFavoriteApiResponse = unknown;
export type RemoveFavoriteApiArg = {
  placeId: string;
};
export type CheckInDropApiResponse = /** status 200 Successful Response */ DropDetail;
export type CheckInDropApiArg = {
  dropId: string;
  checkInRequest: CheckInRequest;
};
export type MoveDropApiResponse = /** status 200 Successful Response */ DropDetail;
export type MoveDropApiArg = {
  dropId: string;
  moveRequest: MoveRequest;
};
export type ListRepliesApiResponse = /** status 200 Successful Response */ ItemListReplyPublic;
export type ListRepliesApiArg = {
  dropId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateReplyApiResponse = /** status 200 Successful Response */ ReplyPublic;
export type CreateReplyApiArg = {
  dropId: string;
  replyCreate: ReplyCreate;
};
export type MarkRepliesReadApiResponse = unknown;
export type MarkRepliesReadApiArg = {
  dropId: string;
};
export type ListBlockedPeopleApiResponse =
  /** status 200 Successful Response */ ItemListBlockedPerson;
export type ListBlockedPeopleApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type BlockPersonApiResponse = /** status 200 Successful Response */ BlockedPerson;
export type BlockPersonApiArg = {
  blockRequest: BlockRequest;
};
export type UnblockPersonApiResponse = unknown;
export type UnblockPersonApiArg = {
  userId: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportCreate: ReportCreate;
};
export type ListStatementsApiResponse =
  /** status 200 Successful Response */ ItemListStatementSummary;
export type ListStatementsApiArg = void;
export type DownloadStatementApiResponse = /** status 200 Successful Response */ Blob;
export type DownloadStatementApiArg = {
  month: string;
};
export type GetMapCoverageApiResponse = /** status 200 Successful Response */ MapCoverage;
export type GetMapCoverageApiArg = {
  lat: number;
  lon: number;
};
export type GetMapTileApiResponse = /** status 200 Successful Response */ Blob;
export type GetMapTileApiArg = {
  z: number;
  x: number;
  y: number;
};
export type CreateTopupApiResponse = /** status 200 Successful Response */ TransferPublic;
export type CreateTopupApiArg = {
  body:
    | ({
        method: 'bank';
      } & BankTopupRequest)
    | ({
        method: 'card';
      } & CardTopupRequest);
};
export type GetTopupApiResponse = /** status 200 Successful Response */ TransferPublic;
export type GetTopupApiArg = {
  topupId: string;
};
export type CompleteTopupApiResponse = /** status 200 Successful Response */ TransferPublic;
export type CompleteTopupApiArg = {
  topupId: string;
};
export type CreateWithdrawalApiResponse = /** status 200 Successful Response */ TransferPublic;
export type CreateWithdrawalApiArg = {
  body:
    | ({
        method: 'bank';
      } & BankWithdrawalRequest)
    | ({
        method: 'manual';
      } & ManualWithdrawalRequest);
};
export type GetWalletApiResponse = /** status 200 Successful Response */ WalletSummary;
export type GetWalletApiArg = void;
export type ListTransactionsApiResponse =
  /** status 200 Successful Response */ ItemListTransactionPublic;
export type ListTransactionsApiArg = {
  type?: TransactionType[] | null;
  month?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type KycStatus = 'none' | 'pending' | 'verified' | 'rejected';
export type Profile = {
  id: string;
  phone: string;
  email: string | null;
  displayName: string;
  kycStatus: KycStatus;
  kycReason: string | null;
  createdAt: string;
};
export type ErrorResponse = {
  code:
    | 'account_suspended'
    | 'bank_link_revoked'
    | 'cannot_move_to_charity'
    | 'code_expired'
    | 'code_incorrect'
    | 'code_locked'
    | 'conflict'
    | 'contact_limit_reached'
    | 'deletion_blocked'
    | 'drop_incomplete'
    | 'drop_not_opened'
    | 'empty_card'
    | 'forbidden'
    | 'funding_method_unsupported'
    | 'identity_already_verified'
    | 'identity_check_pending'
    | 'identity_required'
    | 'insufficient_balance'
    | 'internal_error'
    | 'invalid_delivery_time'
    | 'invalid_document_photo'
    | 'invalid_drop_status'
    | 'invalid_phone'
    | 'invalid_request'
    | 'location_imprecise'
    | 'media_not_ready'
    | 'media_quota_exceeded'
    | 'media_too_large'
    | 'media_too_long'
    | 'media_too_many_pixels'
    | 'media_unsupported'
    | 'negative_balance'
    | 'not_found'
    | 'payload_too_large'
    | 'person_blocked'
    | 'provider_rejected'
    | 'provider_unavailable'
    | 'rate_limited'
    | 'redeem_code_incorrect'
    | 'revision_conflict'
    | 'self_recipient'
    | 'service_unavailable'
    | 'storage_full'
    | 'too_far_from_place'
    | 'too_many_favorites'
    | 'topup_limit_exceeded'
    | 'transfer_conflict'
    | 'unauthorized'
    | 'underage_applicant'
    | 'unknown_city'
    | 'upload_in_progress'
    | 'upload_interrupted'
    | 'upload_offset_mismatch';
  message: string;
  details?: {
    [key: string]: number | string;
  } | null;
};
export type ProfileUpdate = {
  displayName?: string | null;
};
export type EmailCodeRequest = {
  email: string;
};
export type EmailVerificationRequest = {
  email: string;
  code: string;
};
export type DeletionBlocker = 'balance' | 'pending_transfer' | 'scheduled_drop';
export type DeletionStatus = {
  /** Empty if the account can be deleted. */
  blockers: DeletionBlocker[];
  /** Blocks deletion if it is positive or negative. */
  balanceCents: number;
  scheduledDropCount: number;
  /** Received gifts that deletion would refund. */
  unredeemedGiftCount: number;
};
export type SignInCodeRequest = {
  phone: string;
};
export type SignInResult = {
  token: string;
  userId: string;
  /** True until the user has a display name. */
  isNewUser: boolean;
};
export type SignInRequest = {
  phone: string;
  code: string;
};
export type BankLinkSessionPublic = {
  id: string;
  hostedUrl: string;
};
export type BankLinkRequest = {
  /** The app link that the hosted page redirects to. */
  returnUrl: string;
};
export type BankLinkStatus = 'active' | 'revoked';
export type BankLinkPublic = {
  id: string;
  status: BankLinkStatus;
  institutionName: string;
  accountName: string;
  mask: string | null;
};
export type BankLinkResult = {
  /** Null if the user linked no account. */
  bankLink: BankLinkPublic | null;
};
export type ItemListBankLinkPublic = {
  items: BankLinkPublic[];
  nextCursor: string | null;
};
export type AppConfig = {
  termsUrl: string | null;
  privacyUrl: string | null;
  helpUrl: string | null;
  supportEmail: string | null;
};
export type Birthday = {
  month: number;
  day: number;
  year?: number | null;
};
export type ContactPublic = {
  id: string;
  name: string | null;
  phone: string | null;
  email: string | null;
  birthday: Birthday | null;
  /** Null if the user typed or edited the contact. */
  importId: string | null;
  /** A later import that added the birthday. */
  birthdayImportId: string | null;
  lastSentAt: string | null;
};
export type ItemListContactPublic = {
  items: ContactPublic[];
  nextCursor: string | null;
};
export type PlaceCategory = 'restaurant' | 'activity' | 'charity';
export type RedemptionRoute = 'venue' | 'check_in' | 'donation';
export type PlacePublic = {
  id: string;
  name: string;
  category: PlaceCategory;
  kind: string;
  address: string;
  city: string;
  countryCode: string;
  timeZone: string;
  lat: number;
  lon: number;
  coordinateErrorMeters: number;
  redemptionRoute: RedemptionRoute;
};
export type RecentRecipient = {
  name: string | null;
  phone: string | null;
  email: string | null;
  lastPlace: PlacePublic;
  lastAmountCents: number;
  lastSentAt: string;
};
export type ItemListRecentRecipient = {
  items: RecentRecipient[];
  nextCursor: string | null;
};
export type ContactUpdate = {
  name?: string | null;
  /** A national number is read in the user's region. */
  phone?: string | null;
  email?: string | null;
  birthday?: Birthday | null;
};
export type ContactImportResult = {
  importedCount: number;
  duplicateCount: number;
  /** Entries with no valid address or named birthday. */
  invalidCount: number;
};
export type ImportedBirthday = {
  /** January is 1. */
  month: number;
  day: number;
  year?: number | null;
};
export type ContactImportEntry = {
  name?: string | null;
  phone?: string | null;
  email?: string | null;
  birthday?: ImportedBirthday | null;
};
export type ContactImportBatch = {
  entries: ContactImportEntry[];
};
export type DropRole = 'sender' | 'recipient';
export type DropStatus =
  'draft' | 'scheduled' | 'sent' | 'opened' | 'redeemed' | 'expired' | 'cancelled';
export type DropSummary = {
  id: string;
  role: DropRole;
  status: DropStatus;
  revision: number;
  senderId: string;
  senderName: string;
  /** For the sender, null until opened. */
  recipientUserId: string | null;
  /** The sender's label; null for the recipient. */
  recipientName: string | null;
  recipientPhone: string | null;
  recipientEmail: string | null;
  placeId: string | null;
  /** For the sender, always the original place. */
  place: PlacePublic | null;
  amountCents: number | null;
  currency: string;
  templateId: string | null;
  unreadReplyCount: number;
  createdAt: string;
  updatedAt: string;
  deliverAt: string | null;
  deliverTimeZone: string | null;
  sentAt: string | null;
  openedAt: string | null;
  /** For the sender, truncated to the UTC date. */
  movedAt: string | null;
  /** For the sender, truncated to the UTC date. */
  redeemedAt: string | null;
  refundedAt: string | null;
  expiresAt: string | null;
};
export type ItemListDropSummary = {
  items: DropSummary[];
  nextCursor: string | null;
};
export type UnreadCounts = {
  sender: number;
  recipient: number;
};
export type PaperColor = 'white' | 'yellow' | 'orange' | 'green' | 'blue' | 'indigo' | 'violet';
export type BlockType = 'text' | 'photo' | 'video' | 'audio' | 'drawing' | 'gif';
export type BlockTextStyle = 'headline' | 'body' | 'handwriting';
export type Block = {
  id?: string | null;
  type: BlockType;
  text?: string | null;
  textStyle?: BlockTextStyle | null;
  mediaId?: string | null;
  /** A template's hint for an unfilled block. Send removes unfilled blocks. */
  prompt?: string | null;
};
export type CardPage = {
  id: string;
  paperColor?: PaperColor | null;
  artworkId?: string | null;
  blocks: Block[];
};
export type MediaKind = 'photo' | 'video' | 'audio' | 'drawing' | 'gif';
export type UploadState = 'local' | 'uploading' | 'done' | 'failed';
export type MediaPublic = {
  id: string;
  kind: MediaKind;
  contentType: string;
  uploadState: UploadState;
  durationS: number | null;
  width: number | null;
  height: number | null;
  waveform: number[] | null;
};
export type InviteStatus = 'pending' | 'sent' | 'failed';
export type DropDetail = {
  id: string;
  role: DropRole;
  status: DropStatus;
  revision: number;
  senderId: string;
  senderName: string;
  /** For the sender, null until opened. */
  recipientUserId: string | null;
  /** The sender's label; null for the recipient. */
  recipientName: string | null;
  recipientPhone: string | null;
  recipientEmail: string | null;
  placeId: string | null;
  /** For the sender, always the original place. */
  place: PlacePublic | null;
  amountCents: number | null;
  currency: string;
  templateId: string | null;
  unreadReplyCount: number;
  createdAt: string;
  updatedAt: string;
  deliverAt: string | null;
  deliverTimeZone: string | null;
  sentAt: string | null;
  openedAt: string | null;
  /** For the sender, truncated to the UTC date. */
  movedAt: string | null;
  /** For the sender, truncated to the UTC date. */
  redeemedAt: string | null;
  refundedAt: string | null;
  expiresAt: string | null;
  /** For the recipient, empty until opened. */
  pages: CardPage[];
  media: MediaPublic[];
  /** For the recipient only, once opened. */
  redeemCode: string | null;
  /** The content of the QR code. Set with redeemCode, at partner venues only. */
  redeemUrl: string | null;
  /** For the recipient only, once redeemed: the part that went to their wallet. */
  walletCreditCents: number | null;
  /** Whether the charity has been paid. Null unless the Drop was donated. */
  isDonationPaid: boolean | null;
  /** For the sender only. */
  inviteStatus: InviteStatus | null;
  inviteUrl: string;
};
export type DraftUpdate = {
  recipientName?: string | null;
  recipientPhone?: string | null;
  recipientEmail?: string | null;
  placeId?: string | null;
  amountCents?: number | null;
  deliverAt?: string | null;
  deliverTimeZone?: string | null;
  templateId?: string | null;
  pages: CardPage[];
  /** The revision that was edited; 0 for a new draft. */
  revision: number;
};
export type SendRequest = {
  /** The revision that the sender reviewed. */
  revision: number;
};
export type RescheduleRequest = {
  deliverAt: string;
  deliverTimeZone: string;
};
export type Health = {
  status?: string;
};
export type IdentityCheckSummary = {
  id: string;
  status: KycStatus;
  legalName: string;
  dateOfBirth: string;
  address: string;
  rejectionReason: string | null;
  submittedAt: string;
  decidedAt: string | null;
};
export type IdentityCheckForm = {
  legalName: string;
  dateOfBirth: string;
  address: string;
  documentPhoto: Blob;
};
export type UploadStatus = {
  /** The number of bytes stored, where the next chunk starts. */
  offset: number;
  uploadState: UploadState;
};
export type UploadCreate = {
  id: string;
  kind: MediaKind;
  /** The server detects the real type. */
  contentType: string;
  bytes: number;
};
export type ChannelPreferences = {
  sms: boolean;
  /** Takes effect once the user has a verified e-mail address. */
  email: boolean;
};
export type NotificationPreferences = {
  received: ChannelPreferences;
  opened: ChannelPreferences;
  reply: ChannelPreferences;
  expiring: ChannelPreferences;
  refunded: ChannelPreferences;
};
export type AddressKind = 'phone' | 'email';
export type Invite = {
  /** Null unless the caller can already see the Drop. */
  role: DropRole | null;
  senderName: string;
  addressKind: AddressKind;
  maskedAddress: string;
};
export type DraftCopyRequest = {
  /** The identifier of the new draft. */
  id: string;
};
export type ItemListPlacePublic = {
  items: PlacePublic[];
  nextCursor: string | null;
};
export type PlaceCreate = {
  lat?: number | null;
  lon?: number | null;
  id: string;
  name: string;
  category: 'restaurant' | 'activity';
  address?: string;
  accuracyMeters?: number;
  cityId?: number | null;
};
export type CityPublic = {
  id: number;
  name: string;
  /** The state's abbreviation in the United States, else empty. */
  region: string;
  countryCode: string;
  countryName: string;
  timeZone: string;
  lat: number;
  lon: number;
  radiusMeters: number;
};
export type ItemListCityPublic = {
  items: CityPublic[];
  nextCursor: string | null;
};
export type CheckInRequest = {
  redeemCode: string;
  lat: number;
  lon: number;
  accuracyMeters: number;
};
export type MoveRequest = {
  placeId: string;
};
export type ReplyKind = 'text' | 'audio' | 'video';
export type ReplyPublic = {
  id: string;
  dropId: string;
  authorId: string;
  kind: ReplyKind;
  text: string | null;
  mediaId: string | null;
  media: MediaPublic | null;
  createdAt: string;
};
export type ItemListReplyPublic = {
  items: ReplyPublic[];
  nextCursor: string | null;
};
export type ReplyCreate = {
  id: string;
  kind: ReplyKind;
  text?: string | null;
  mediaId?: string | null;
};
export type BlockedPerson = {
  userId: string;
  name: string;
  createdAt: string;
};
export type ItemListBlockedPerson = {
  items: BlockedPerson[];
  nextCursor: string | null;
};
export type BlockRequest = {
  /** A Drop whose other participant is to be blocked. */
  dropId: string;
};
export type ReportReason = 'spam' | 'harassment' | 'scam' | 'inappropriate' | 'other';
export type ReportCreate = {
  id: string;
  dropId: string;
  /** Null to report the Drop itself. */
  replyId?: string | null;
  reason: ReportReason;
  details?: string | null;
};
export type StatementSummary = {
  month: string;
  openingBalanceCents: number;
  closingBalanceCents: number;
  transactionCount: number;
  /** True until the month closes; shown as "so far". */
  isPartial: boolean;
};
export type ItemListStatementSummary = {
  items: StatementSummary[];
  nextCursor: string | null;
};
export type MapCoverage = {
  /** The highest zoom whose tiles fill a phone-wide map centred on the point. */
  maxZoom: number;
  /** The width and height in pixels of every tile. */
  tileSize: number;
  /** Plain text to show on the map. */
  attribution: string;
};
export type TransferKind = 'topup' | 'withdrawal' | 'place_payout';
export type TransferMethod = 'bank' | 'card' | 'manual';
export type TransferStatus = 'awaiting_payment' | 'pending' | 'completed' | 'failed' | 'returned';
export type FailureReason =
  | 'declined'
  | 'insufficient_funds'
  | 'account_unavailable'
  | 'relink_required'
  | 'disputed'
  | 'abandoned'
  | 'cancelled';
export type TransferPublic = {
  id: string;
  kind: TransferKind;
  method: TransferMethod;
  status: TransferStatus;
  failureReason: FailureReason | null;
  amountCents: number;
  bankLink: BankLinkPublic | null;
  /** The card page, while status is awaiting_payment. */
  hostedUrl: string | null;
  createdAt: string;
  /** An estimate, while status is pending. */
  expectedAt: string | null;
  completedAt: string | null;
};
export type BankTopupRequest = {
  /** Generated by the client. A repeat returns the same transfer. */
  id: string;
  amountCents: number;
  method: 'bank';
  bankLinkId: string;
  legalName: string;
  /** The user accepted debitConsentText. */
  hasDebitConsent: true;
};
export type CardTopupRequest = {
  /** Generated by the client. A repeat returns the same transfer. */
  id: string;
  amountCents: number;
  method: 'card';
  /** The app link that the hosted page redirects to. */
  returnUrl: string;
};
export type BankWithdrawalRequest = {
  /** Generated by the client. A repeat returns the same transfer. */
  id: string;
  amountCents: number;
  method: 'bank';
  bankLinkId: string;
  legalName: string;
};
export type ManualWithdrawalRequest = {
  /** Generated by the client. A repeat returns the same transfer. */
  id: string;
  amountCents: number;
  method: 'manual';
  legalName: string;
};
export type DailyLimit = {
  limitCents: number;
  remainingCents: number;
};
export type FundingMethod = 'bank' | 'card';
export type WalletSummary = {
  /** Negative after a spent top-up was returned. */
  balanceCents: number;
  /** Paid top-ups that are not spendable yet. */
  pendingCents: number;
  /** When all of pendingCents is due. */
  pendingExpectedAt: string | null;
  /** Null for a verified user, who has none. */
  sendLimit: DailyLimit | null;
  topupLimit: DailyLimit;
  fundingMethods: FundingMethod[];
  /** The name on the latest transfer, to prefill. */
  legalName: string | null;
  /** Show this beside a bank top-up's consent box. */
  debitConsentText: string;
};
export type TransactionType =
  'topup' | 'gift_hold' | 'gift_refund' | 'redemption_payout' | 'withdrawal' | 'reversal';
export type TransactionStatus = 'pending' | 'settled' | 'failed';
export type RefundReason = 'cancelled' | 'expired' | 'ended_early' | 'donation_unpaid';
export type TransactionGift = {
  /** The Drop's other participant. */
  counterpartyName: string | null;
  placeName: string | null;
  isDonation: boolean;
  /** Set on a gift_refund only. */
  refundReason: RefundReason | null;
};
export type TransactionPublic = {
  id: string;
  type: TransactionType;
  status: TransactionStatus;
  amountCents: number;
  ref: string;
  createdAt: string;
  settledAt: string | null;
  dropId: string | null;
  /** Set when dropId is. */
  gift: TransactionGift | null;
  /** The top-up or withdrawal that this transaction records or reverses. */
  transfer: TransferPublic | null;
};
export type ItemListTransactionPublic = {
  items: TransactionPublic[];
  nextCursor: string | null;
};
