import type { CaptionEngine } from '../api';
import { serverApi } from '../store';

const { useGetCaptionEngineQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    getCaptionEngine: build.query<CaptionEngine, void>({
      query: () => ({ url: '/caption-engine' }),
    }),
  }),
});

/** False until the server has answered, so that being offline does not look like a missing engine. */
export function useIsEngineMissing(): boolean {
  return useGetCaptionEngineQuery().data?.isConfigured === false;
}
