import { deviceHostedPages, type HostedPageService } from '@/services/hostedPages';

/** expo-web-browser opens a pop-up, which the return page in dev/public closes. */
export const browserHostedPages: HostedPageService = {
  ...deviceHostedPages,
  getReturnUrl: () => `${location.origin}/hosted-page-return.html`,
};
