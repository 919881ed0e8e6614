import { songShownOffline } from '../live/offlineUsage';
import type { AppStartListening } from '../store/types';
import { changesPulled } from '../sync/actions';
import { queueOfflineUse } from './offlineUses';
import { removeConfirmedRehearsals } from './rehearsal';

export function addUsageListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: songShownOffline,
    effect: ({ payload: use }, { dispatch }) => dispatch(queueOfflineUse(use)),
  });
  startListening({
    actionCreator: changesPulled,
    effect({ payload: page }, { dispatch }) {
      if (!page.hasMore) {
        dispatch(removeConfirmedRehearsals());
      }
    },
  });
}
