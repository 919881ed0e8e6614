import type { AppStartListening } from '../store/types';
import { writesAcknowledged } from './actions';
import { writeFailed, writesQueued } from './outboxSlice';

export function addSyncListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: writesQueued,
    effect: (_action, { extra }) => extra.sync.requestPush(),
  });
  startListening({
    actionCreator: writeFailed,
    effect(_action, { extra: { feedback, i18n } }) {
      feedback.showToast({
        tone: 'error',
        title: i18n.t('sync:writeFailedTitle'),
        message: i18n.t('sync:writeFailedMessage'),
      });
    },
  });
  startListening({
    actionCreator: writesAcknowledged,
    effect({ payload: acknowledgements }, { extra: { feedback, i18n } }) {
      for (const { songResult } of acknowledgements) {
        if (songResult?.conflictCopy) {
          feedback.showToast({
            tone: 'error',
            title: i18n.t('sync:conflictTitle', { title: songResult.song.title }),
            message: i18n.t('sync:conflictMessage'),
          });
        }
      }
    },
  });
}
