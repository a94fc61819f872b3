import { generatedApi } from './generated';

export const { useGetAppConfigQuery } = generatedApi;
