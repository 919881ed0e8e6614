import { useTranslation } from 'react-i18next';
import { getMatchedLine, type SongMatch } from '../search';

/** Returns the matching lyric line, or else the song's author and CCLI number. */
export function useMatchDescription(match: SongMatch): string {
  const { t } = useTranslation('library');
  const line = getMatchedLine(match);
  if (line) {
    return t('matchedLine', { line: line.text });
  }
  const { author, ccliNumber } = match.song;
  return [author, ccliNumber && t('ccliNumber', { number: ccliNumber })]
    .filter(Boolean)
    .join(' ·\u00a0');
}
