import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatLocale } from '../dates';
import type { MenuAction } from '../feedback';
import { selectRoomsByLastUse } from '../rooms';
import { useAppSelector } from '../store';
import {
  formatRange,
  getPresetRange,
  presetIds,
  type DateRange,
  type PresetId,
} from './dateRanges';
import type { ReportFilter } from './reportApi';

export interface ReportFilterControl {
  filter: ReportFilter;
  /** The most common first. */
  presets: MenuAction[];
  isCustomRange: boolean;
  setCustomRange: (range: DateRange) => void;
  rangeLabel: string;
  roomLabel: string;
  /** Empty unless there are several rooms. */
  roomOptions: MenuAction[];
}

export function useReportFilter(): ReportFilterControl {
  const { t } = useTranslation('report');
  const locale = useFormatLocale();
  const rooms = useAppSelector(selectRoomsByLastUse);
  const [period, setPeriod] = useState<PresetId | DateRange>('lastSixMonths');
  const [roomId, setRoomId] = useState<string>();
  const isCustomRange = typeof period !== 'string';
  const range = isCustomRange ? period : getPresetRange(period, new Date());
  const selectedRoom = rooms.find(room => room.id === roomId);
  const roomChoices = rooms.length > 1 ? [undefined, ...rooms] : [];

  return {
    filter: { ...range, roomId: selectedRoom?.id },
    presets: presetIds.map(id => ({
      id,
      label: t(`presets.${id}`),
      isSelected: id === period,
      onSelect: () => setPeriod(id),
    })),
    isCustomRange,
    setCustomRange: setPeriod,
    rangeLabel: formatRange(range, locale),
    roomLabel: selectedRoom?.name ?? t('allRooms'),
    roomOptions: roomChoices.map(room => ({
      id: room?.id ?? 'all',
      label: room?.name ?? t('allRooms'),
      isSelected: room === selectedRoom,
      onSelect: () => setRoomId(room?.id),
    })),
  };
}
