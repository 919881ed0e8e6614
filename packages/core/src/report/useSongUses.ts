import { useTranslation } from 'react-i18next';
import type { Song, UsageLog } from '../api';
import { useFormatLocale } from '../dates';
import { useErrorMessage, useErrorToast } from '../errors';
import { useFeedback } from '../feedback';
import { recordSelectors } from '../records';
import { useAppSelector } from '../store';
import { formatDay, formatRange } from './dateRanges';
import { reportApi, type ReportFilter } from './reportApi';
import type { ReportRow } from './useLicenceReport';

export interface SongUseRow {
  id: string;
  date: string;
  roomName: string;
  removeLabel: string;
  removeUse: () => Promise<void>;
}

export interface SongUses {
  /** The CCLI song number, or that there is none. */
  subtitle: string;
  /** The count of uses and the date range. */
  summary: string;
  /** Undefined if the song has been deleted. */
  song: Song | undefined;
  /** Undefined until the list has loaded. */
  uses: SongUseRow[] | undefined;
  loadError: string | undefined;
  reload: () => void;
}

/** Lists the uses that `row` counts. */
export function useSongUses(row: ReportRow, filter: ReportFilter): SongUses {
  const { t } = useTranslation(['report', 'common']);
  const { confirm } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const locale = useFormatLocale();
  const song = useAppSelector(state => recordSelectors.songs.selectById(state, row.id));
  const roomsById = useAppSelector(recordSelectors.rooms.selectEntities);
  const [deleteUsageLog] = reportApi.useDeleteUsageLogMutation();
  const query = reportApi.useListUsageLogsQuery({ ...filter, songIds: row.songIds });
  const logs = query.currentData?.logs;
  const { ccliNumber } = song ?? row;

  function describeLog(log: UsageLog): SongUseRow {
    const date = formatDay(log.usedOn, locale, { weekday: 'short' });
    const roomName = roomsById[log.roomId]?.name ?? log.roomName;
    async function removeUse(): Promise<void> {
      const isConfirmed = await confirm({
        title: t('removeTitle'),
        message: t('removeMessage', { title: row.title, date, roomName }),
        confirmLabel: t('common:remove'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteUsageLog(log.id).unwrap().catch(showError);
      }
    }
    return {
      id: log.id,
      date,
      roomName,
      removeLabel: t('removeUse', { date, roomName }),
      removeUse,
    };
  }

  return {
    subtitle: ccliNumber ? t('numbered', { number: ccliNumber }) : t('unnumbered'),
    summary: `${t('useCount', { count: logs?.length ?? row.useCount })} · ${formatRange(filter, locale)}`,
    song,
    uses: logs?.map(describeLog),
    loadError: query.error && !query.isFetching ? getErrorMessage(query.error) : undefined,
    reload: () => void query.refetch(),
  };
}
