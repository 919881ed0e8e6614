import { useMemo } from 'react';
import type { Style } from '../api';
import { defaultStyles, type DisplayRole } from '../output';
import { getStyleId, recordSelectors } from '../records';
import { selectCurrentRoomId } from '../session';
import { useAppSelector } from '../store';

/** Returns the current room's saved style for `role`, or the default one. */
export function useRoomStyle(role: DisplayRole): Style {
  const roomId = useAppSelector(selectCurrentRoomId) ?? '';
  const id = getStyleId(roomId, role);
  const savedStyle = useAppSelector(state => recordSelectors.styles.selectById(state, id));
  return useMemo(
    () => savedStyle ?? { ...defaultStyles[role], id, roomId, role },
    [savedStyle, id, roomId, role],
  );
}
