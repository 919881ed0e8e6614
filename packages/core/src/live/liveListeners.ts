import { isAnyOf } from '@reduxjs/toolkit';
import { toRequestError } from '../api';
import { getErrorMessage } from '../errors';
import { recordSelectors } from '../records';
import { serverApi } from '../store/serverApi';
import type { AppStartListening, AppThunk, RootState } from '../store/types';
import { writesQueued } from '../sync/outboxSlice';
import { deliverCommand, MAX_ATTEMPT_COUNT } from './commands';
import { socketDisconnected } from './liveSlice';
import {
  commandAcknowledged,
  commandQueued,
  commandRejected,
  commandsDeferred,
  type NavigationCommand,
} from './navigationSlice';
import { reportOfflineMove } from './offlineUsage';
import { selectIsConnected, selectNextCommand } from './selectors';
import { remapLivePosition } from './slideNavigation';

/** On an open socket, these mean that the server's database is down or not answering. */
const OUTAGE_ERROR_CODES = ['unavailable', 'network'];
const OUTAGE_RETRY_DELAY_MS = 500;

/** One command is in flight at a time, so that a retry cannot overtake a later tap. */
function selectCommandToSend(state: RootState): NavigationCommand | undefined {
  return selectIsConnected(state) ? selectNextCommand(state) : undefined;
}

/**
 * Sends the pending writes to a setlist item and its record. After a failure it retries only for an
 * item that the server lacks, because an outdated slide is better than a frozen screen.
 */
function sendItemWrites(itemId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { sync }) => {
    const item = recordSelectors.setlistItems.selectById(getState(), itemId);
    if (item === undefined) {
      return;
    }
    for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount += 1) {
      await sync.waitForRecords([item.id, item.refId]).catch(() => {});
      if (itemId in getState().records.setlistItems) {
        return;
      }
    }
  };
}

function sendQueuedCommand(command: NavigationCommand): AppThunk<Promise<void>> {
  return async (dispatch, getState, { feedback, i18n }) => {
    // A disconnection replaces the command with an offline one, which is sent on reconnection.
    const isCurrent = (): boolean => selectCommandToSend(getState()) === command;
    // With an empty outbox nothing is awaited, so the command leaves before React renders the tap.
    if (command.move && getState().outbox.writes.length > 0) {
      await dispatch(sendItemWrites(command.move.itemId));
    }
    try {
      if (isCurrent()) {
        const rev = await dispatch(deliverCommand(command));
        dispatch(commandAcknowledged({ commandId: command.id, rev }));
      }
    } catch (error) {
      if (OUTAGE_ERROR_CODES.includes(toRequestError(error).code)) {
        setTimeout(() => {
          if (isCurrent()) {
            dispatch(commandsDeferred());
          }
        }, OUTAGE_RETRY_DELAY_MS);
      } else if (isCurrent()) {
        dispatch(commandRejected(command.id));
        feedback.showToast({ tone: 'error', message: getErrorMessage(i18n, error) });
      }
    }
  };
}

export function addLiveListeners(startListening: AppStartListening): void {
  let sentCommand: NavigationCommand | undefined;
  startListening({
    predicate: (_action, state) => selectCommandToSend(state) !== sentCommand,
    async effect(_action, { dispatch, getState }) {
      sentCommand = selectCommandToSend(getState());
      if (sentCommand !== undefined) {
        await dispatch(sendQueuedCommand(sentCommand));
      }
    },
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsConnected(state) && !selectIsConnected(previousState),
    effect(_action, { dispatch }) {
      dispatch(serverApi.internalActions.onOnline());
    },
  });
  startListening({
    actionCreator: writesQueued,
    effect: (_action, { dispatch, getOriginalState }) =>
      dispatch(remapLivePosition(getOriginalState())),
  });
  startListening({
    actionCreator: commandQueued,
    effect({ payload: { command, isConnected } }, { dispatch }) {
      if (!isConnected) {
        dispatch(reportOfflineMove(command));
      }
    },
  });
  startListening({
    matcher: isAnyOf(socketDisconnected, commandsDeferred),
    effect(_action, { dispatch, getOriginalState }) {
      for (const { command, acknowledgedRev } of getOriginalState().liveNavigation.queue) {
        if (acknowledgedRev === undefined && command.offlineSinceRev === undefined) {
          dispatch(reportOfflineMove(command));
        }
      }
    },
  });
}
