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
  const [sendEmailCode, { isLoading, error }] = useSendEmailCodeMutation();

  return {
    pendingEmail,
    isSending: isLoading,
    errorMessage: error ? getErrorMessage(error) : null,
    async requestCode(email) {
      const result = await sendEmailCode({ emailCodeRequest: { email } });
      setPendingEmail(result.error ? null : email);
    },
    clearPendingEmail: () => setPendingEmail(null),
  };
}
