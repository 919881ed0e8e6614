export type { DateRange } from './dateRanges';
export type { ReportFilter } from './reportApi';
export * from './useCcliNumberForm';
export * from './useDateRangeForm';
export * from './useLicenceReport';
export * from './useRangeCalendar';
export * from './useReportFilter';
export * from './useSongUses';
