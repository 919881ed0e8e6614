import { strToU8 } from 'fflate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Song } from '../api';
import { formatIsoDate } from '../dates';
import { useFeedback, type MenuAction } from '../feedback';
import { usePlatform, type SharedFile } from '../platform';
import { recordSelectors } from '../records';
import { useSectionTypeNames } from '../songEditor';
import { formatSongText } from '../songFormats';
import { useAppSelector } from '../store';
import { buildLibraryArchive, formatBaseName } from './libraryArchive';

function useShareFile(): (createFile: () => Promise<SharedFile>) => Promise<void> {
  const { t } = useTranslation('import');
  const { showToast } = useFeedback();
  const { shareSheet } = usePlatform();
  return async createFile => {
    try {
      await shareSheet.shareFile(await createFile());
    } catch {
      showToast({ message: t('exportFailed'), tone: 'error' });
    }
  };
}

/** Returns the menu action that shares `song` as a text file. */
export function useSongExportAction(song: Song): MenuAction {
  const { t } = useTranslation('import');
  const shareFile = useShareFile();
  return {
    id: 'export',
    label: t('exportSong'),
    onSelect: () =>
      shareFile(async () => ({
        name: `${formatBaseName(song.title)}.txt`,
        mimeType: 'text/plain',
        bytes: strToU8(formatSongText(song)),
      })),
  };
}

export interface LibraryExport {
  title: string;
  description: string;
  canExport: boolean;
  isExporting: boolean;
  exportLibrary: () => Promise<void>;
}

/** Shares every song as a ZIP archive of OpenLyrics files. It works offline. */
export function useLibraryExport(): LibraryExport {
  const { t } = useTranslation('import');
  const shareFile = useShareFile();
  const typeNames = useSectionTypeNames();
  const songs = useAppSelector(recordSelectors.songs.selectAll);
  const [isExporting, setIsExporting] = useState(false);

  async function exportLibrary(): Promise<void> {
    setIsExporting(true);
    await shareFile(async () => ({
      name: `versicle-songs-${formatIsoDate(new Date())}.zip`,
      mimeType: 'application/zip',
      bytes: await buildLibraryArchive(songs, typeNames),
    }));
    setIsExporting(false);
  }

  return {
    title: t('exportLibrary'),
    description:
      songs.length > 0 ? t('exportDescription', { count: songs.length }) : t('exportEmpty'),
    canExport: songs.length > 0 && !isExporting,
    isExporting,
    exportLibrary,
  };
}
