import { isRetryableError, toRequestError, type LiveCommand } from '../api';
import { getErrorMessage } from '../errors';
import { createId } from '../records';
import { selectCurrentRoomId } from '../session/selectors';
import type { AppThunk } from '../store/types';
import { commandQueued, type BlankMode, type NavigationCommand } from './navigationSlice';
import { selectBlankMode, selectIsConnected } from './selectors';

export const MAX_ATTEMPT_COUNT = 3;

/**
 * Sends `command` and resolves to the resulting rev. It retries with the same id, which the server
 * applies once, and rejects with a RequestError.
 */
export function deliverCommand(command: LiveCommand): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { socket }) => {
    const roomId = selectCurrentRoomId(getState());
    for (let attemptCount = 1; ; attemptCount += 1) {
      const { rev, error } = await socket
        .sendCommand(command)
        .catch((cause: unknown) => ({ rev: 0, error: toRequestError(cause) }));
      if (!error) {
        return rev;
      }
      const canRetry = selectIsConnected(getState()) && selectCurrentRoomId(getState()) === roomId;
      if (!canRetry || !isRetryableError(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  };
}

/**
 * Sends a command that is never queued, such as a stage message. Resolves to whether the server
 * applied it; a failure shows a toast.
 */
export function sendLiveCommand(fields: Omit<LiveCommand, 'id'>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { feedback, i18n, sync }) => {
    try {
      if (fields.timer && selectIsConnected(getState())) {
        await sync.waitForRecords([fields.timer.timerId]);
      }
      await dispatch(deliverCommand({ ...fields, id: createId() }));
      return true;
    } catch (error) {
      feedback.showToast({ tone: 'error', message: getErrorMessage(i18n, error) });
      return false;
    }
  };
}

/** Applies a move or a blank state on this device at once, and sends it when it can. */
export function queueNavigation(fields: Pick<NavigationCommand, 'move' | 'blank'>): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      commandQueued({
        command: { ...fields, id: createId() },
        isConnected: selectIsConnected(getState()),
      }),
    );
  };
}

/** Turns `mode` on, or off if it is on already. */
export function toggleBlank(mode: Exclude<BlankMode, 'none'>): AppThunk {
  return (dispatch, getState) => {
    dispatch(queueNavigation({ blank: selectBlankMode(getState()) === mode ? 'none' : mode }));
  };
}
