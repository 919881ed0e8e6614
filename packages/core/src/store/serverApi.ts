import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { toRequestError, type RequestError } from '../api';
import type { RootState, Services } from './types';

const sendRequest: BaseQueryFn<AxiosRequestConfig, unknown, RequestError> = async (
  request,
  { extra, getState, signal },
) => {
  // RTK Query types `extra` and the state as unknown.
  const { http, sync } = extra as Services;
  const { session, roomSelection } = getState() as RootState;
  try {
    if (session.ownerId !== null) {
      // A guest or a room created offline must reach the server before a request can name it.
      await sync.waitForRecords(
        roomSelection.currentRoomId === null ? [] : [roomSelection.currentRoomId],
      );
    }
    const response = await http.request({ signal, ...request });
    return { data: response.data };
  } catch (error) {
    return { error: toRequestError(error) };
  }
};

/** The base of every online-only endpoint. Features add theirs with `injectEndpoints`. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: sendRequest,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
