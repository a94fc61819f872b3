import { generatedApi } from './generated';

export const authApi = generatedApi;

export const { useSendSignInCodeMutation, useVerifySignInCodeMutation } = authApi;
