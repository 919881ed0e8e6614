import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store';
import { importActions, selectImportState } from './importSlice';

export interface ReadingStage {
  name: 'reading';
  title: string;
  message: string | undefined;
  /** Null for a single file, whose progress is unknown. */
  fraction: number | null;
}

export interface FailureStage {
  name: 'failure';
  fileName: string;
  cause: string;
}

export type ImportStage = { name: 'choose' | 'review' } | ReadingStage | FailureStage;

/** Returns what the Import screen shows, and calls `openPreview` when a single song is read. */
export function useImportStage(openPreview: (entryId: string) => void): ImportStage {
  const { t } = useTranslation('import');
  const dispatch = useAppDispatch();
  const { reading, entries, pendingPreviewId } = useAppSelector(selectImportState);

  const openPendingPreview = useEffectEvent((entryId: string) => {
    dispatch(importActions.previewOpened());
    openPreview(entryId);
  });
  useEffect(() => {
    if (pendingPreviewId !== null) {
      openPendingPreview(pendingPreviewId);
    }
  }, [pendingPreviewId]);

  // The next mount must not start with a stale failure.
  useEffect(() => () => void dispatch(importActions.screenClosed()), [dispatch]);

  if (reading) {
    const { readCount, totalCount } = reading;
    const isBatch = totalCount > 1;
    return {
      name: 'reading',
      title: t('reading', { count: totalCount }),
      message: isBatch ? t('progress', { readCount, totalCount }) : undefined,
      fraction: isBatch ? readCount / totalCount : null,
    };
  }
  const [entry] = entries;
  if (entries.length === 1 && entry?.kind === 'failure') {
    return { name: 'failure', fileName: entry.fileName, cause: t(`causes.${entry.errorCode}`) };
  }
  return { name: entries.length > 1 ? 'review' : 'choose' };
}
