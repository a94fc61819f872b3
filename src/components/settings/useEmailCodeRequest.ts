import { useState } from 'react';

import { useSendEmailCodeMutation } from '@/store/api/account';
import { getErrorMessage } from '@/utils/errorMessages';

interface EmailCodeRequest {
  /** The address whose code the user is to enter. */
  pendingEmail: string | null;
  isSending: boolean;
  errorMessage: string | null;
  requestCode: (email: string) => Promise<void>;
  clearPendingEmail: () => void;
}

export function useEmailCodeRequest(): EmailCodeRequest {
  const [pendingEmail, setPendingEmail] = useState<string | null>(null);
  const [sendEmailCode, { isLoading, isSuccess, originalArgs, error }] = useSendEmailCodeMutation();

  return {
    pendingEmail,
    isSending: isLoading,
    errorMessage: error ? getErrorMessage(error) : null,
    async requestCode(email) {
      // A second request could hit the rate limit and keep the user from entering the first code.
      const hasCode = isSuccess && originalArgs?.emailCodeRequest.email === email;
      const result = hasCode ? null : await sendEmailCode({ emailCodeRequest: { email } });
      setPendingEmail(result?.error ? null : email);
    },
    clearPendingEmail: () => setPendingEmail(null),
  };
}
