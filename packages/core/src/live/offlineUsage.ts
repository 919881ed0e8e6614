import { createAction } from '@reduxjs/toolkit';
import { recordSelectors } from '../records';
import type { AppThunk } from '../store/types';
import type { NavigationCommand } from './navigationSlice';

export interface OfflineSongUse {
  roomId: string;
  songId: string;
  shownAt: string;
}

/** Dispatched for every move within a song that the server may never see. */
export const songShownOffline = createAction<OfflineSongUse>('live/songShownOffline');

export function reportOfflineMove({ move }: NavigationCommand): AppThunk {
  return (dispatch, getState) => {
    const item = move && recordSelectors.setlistItems.selectById(getState(), move.itemId);
    if (item?.kind === 'song' && item.roomId !== null) {
      dispatch(
        songShownOffline({
          roomId: item.roomId,
          songId: item.refId,
          shownAt: new Date().toISOString(),
        }),
      );
    }
  };
}
