import type { TranslationDraft, TranslationDraftRequest, TranslationEngineStatus } from '../api';
import { serverApi } from '../store';

export const { useGetTranslationEngineQuery, useDraftTranslationMutation } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      getTranslationEngine: build.query<TranslationEngineStatus, void>({
        query: () => ({ url: '/translation/engine' }),
      }),
      draftTranslation: build.mutation<TranslationDraft, TranslationDraftRequest>({
        query: data => ({ url: '/translation/drafts', method: 'POST', data }),
      }),
    }),
  });
