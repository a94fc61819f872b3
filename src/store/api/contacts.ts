import { generatedApi } from './generated';
import { KEEP_CACHED } from './offlineCache';

export const contactsApi = generatedApi.enhanceEndpoints({
  endpoints: { listRecentRecipients: KEEP_CACHED },
});

export const { useListRecentRecipientsQuery } = contactsApi;
