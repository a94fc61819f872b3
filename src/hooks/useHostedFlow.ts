import { useRef } from 'react';
import { toast } from 'sonner-native';

import { useServices } from '@/services/ServicesContext';
import { isRetryableError } from '@/store/api/errors';

interface HostedFlow<Result> {
  start: (returnUrl: string) => Promise<{ id: string; hostedUrl: string | null }>;
  complete: (id: string) => Promise<Result>;
}

/**
 * Returns a function that starts a flow, shows its page, and completes it however the page closes.
 * After a completion request is lost, the next call repeats only that request.
 */
export function useHostedFlow<Result>(): (flow: HostedFlow<Result>) => Promise<Result> {
  const { hostedPages } = useServices();
  const uncompletedIdRef = useRef<string | null>(null);

  async function showPage(flow: HostedFlow<Result>): Promise<string> {
    const { id, hostedUrl } = await flow.start(hostedPages.getReturnUrl());
    if (hostedUrl) {
      await hostedPages.openPage(hostedUrl).catch(() => toast.error('Your browser didn’t open.'));
    }
    return id;
  }

  return async (flow) => {
    const id = uncompletedIdRef.current ?? (await showPage(flow));
    uncompletedIdRef.current = null;
    try {
      return await flow.complete(id);
    } catch (error) {
      uncompletedIdRef.current = isRetryableError(error) ? id : null;
      throw error;
    }
  };
}
