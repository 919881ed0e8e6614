import type { MenuAction } from '../feedback';
import { songLanguageNames } from '../songs';
import type { SongFormState } from './useSongForm';

/** Lists the languages that the song can be marked with, including an imported unlisted one. */
export function listLanguageOptions({ song, editSong }: SongFormState): MenuAction[] {
  const languages = new Set([...Object.keys(songLanguageNames), song.language].filter(Boolean));
  return [...languages].map(language => ({
    id: language,
    label: songLanguageNames[language] ?? language,
    isSelected: language === song.language,
    onSelect: () => editSong(current => ({ ...current, language })),
  }));
}
