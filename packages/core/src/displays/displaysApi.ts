import type { Display, DisplayLink, ServerInfo } from '../api';
import { serverApi } from '../store';

export type DisplayFields = Pick<Display, 'name' | 'role'>;

export const displaysApi = serverApi.injectEndpoints({
  endpoints: build => ({
    getPublicUrl: build.query<string, void>({
      query: () => ({ url: '/server-info' }),
      transformResponse: ({ publicUrl }: ServerInfo) => publicUrl,
    }),
    claimDisplay: build.mutation<Display, { roomId: string; code: string }>({
      query: ({ roomId, ...data }) => ({
        url: `/rooms/${roomId}/displays/claim`,
        method: 'POST',
        data,
      }),
    }),
    createDisplayLink: build.mutation<DisplayLink, DisplayFields & { roomId: string }>({
      query: ({ roomId, ...data }) => ({ url: `/rooms/${roomId}/displays`, method: 'POST', data }),
    }),
    replaceDisplayLink: build.mutation<DisplayLink, string>({
      query: displayId => ({ url: `/displays/${displayId}/link`, method: 'POST' }),
    }),
    updateDisplay: build.mutation<Display, Partial<DisplayFields> & { displayId: string }>({
      query: ({ displayId, ...data }) => ({ url: `/displays/${displayId}`, method: 'PATCH', data }),
    }),
    unpairDisplay: build.mutation<unknown, string>({
      query: displayId => ({ url: `/displays/${displayId}`, method: 'DELETE' }),
    }),
  }),
});
