import { useTranslation } from 'react-i18next';
import type { SetlistEntry } from '../setlist';
import { formatKey } from '../songs';

/** Returns a line like "Fanny Crosby · Key D · CCLI 22324". It is empty unless `entry` is a song. */
export function useEntryDetails({ song, key }: SetlistEntry): string {
  const { t } = useTranslation('live');
  const parts = [
    song?.author,
    key && t('key', { key: formatKey(key) }),
    song?.ccliNumber && t('ccliNumber', { number: song.ccliNumber }),
  ];
  return parts.filter(Boolean).join(' · ');
}
