import { recordSelectors } from '../records';
import type { RootState } from '../store';

export function selectSongCount(state: RootState): number {
  return recordSelectors.songs.selectAll(state).length;
}
