import { signOut } from '@/session/actions';
import { getAuthorizationHeaders } from '@/store/api/base';

import type { AppThunk, StartListening } from './types';

/** Downloads the PDF for `month` (YYYY-MM) and opens the share sheet. */
export function shareStatement(month: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services, session }) =>
    services.documents.sharePdf({
      url: `${services.apiUrl}/wallet/statements/${month}`,
      headers: getAuthorizationHeaders(session),
      fileName: `pinpost-statement-${month}.pdf`,
    });
}

export function deleteStatementsOnSignOut(startListening: StartListening): void {
  startListening({
    actionCreator: signOut,
    effect: (_action, { extra }) => extra.services.documents.deleteDownloads(),
  });
}
