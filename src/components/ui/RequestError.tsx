import type { ReactNode } from 'react';

import { getErrorMessage } from '@/utils/errorMessages';

import { ErrorText } from './ErrorText';

interface Props {
  /** The `error` of a mutation; undefined while there is none. */
  error: unknown;
}

export function RequestError({ error }: Props): ReactNode {
  return error ? <ErrorText message={getErrorMessage(error)} align="center" /> : null;
}
