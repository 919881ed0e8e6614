import { toRequestError, type UsageLogList, type UsageReport } from '../api';
import { serverApi, type Services } from '../store';
import type { DateRange } from './dateRanges';

export interface ReportFilter extends DateRange {
  /** Undefined selects every room, including deleted ones. */
  roomId?: string;
}

export const reportApi = serverApi.enhanceEndpoints({ addTagTypes: ['Usage'] }).injectEndpoints({
  endpoints: build => ({
    getUsageReport: build.query<UsageReport, ReportFilter>({
      async queryFn(params, { extra, signal }) {
        // RTK Query types `extra` as unknown.
        const { http, sync } = extra as Services;
        try {
          // The outbox can hold offline uses and CCLI numbers that belong in the report.
          await sync.waitForSync();
          const { data } = await http.get<UsageReport>('/usage-report', { params, signal });
          return { data };
        } catch (error) {
          return { error: toRequestError(error) };
        }
      },
      providesTags: ['Usage'],
      // A cached report would be shown, and could be exported, without the latest service.
      keepUnusedDataFor: 0,
    }),
    listUsageLogs: build.query<UsageLogList, ReportFilter & { songIds: string[] }>({
      query: ({ songIds, ...filter }) => ({
        url: '/usage-logs',
        params: { ...filter, songIds: songIds.join(',') },
      }),
      providesTags: ['Usage'],
    }),
    deleteUsageLog: build.mutation<void, string>({
      query: logId => ({ method: 'DELETE', url: `/usage-logs/${logId}` }),
      invalidatesTags: ['Usage'],
    }),
  }),
});
