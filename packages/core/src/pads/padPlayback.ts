import { shallowEqual } from 'react-redux';
import { selectIsConnected, sendLiveCommand } from '../live';
import type { Unsubscribe } from '../platform';
import { selectCurrentRoomId } from '../session';
import type { Operator } from '../store';
import { createPadPlayer, type PadSound } from './padPlayer';
import { padChanged, padChangeSent, selectPad, selectUnsentPadChange } from './padState';

/**
 * Plays the room's pad while it is assigned to this device, and sends this device's changes. It
 * follows the store directly, because React may not render while the phone is locked.
 */
export function startPadPlayback({ store, services }: Operator): Unsubscribe {
  const { platform, feedback, i18n } = services;
  const player = createPadPlayer(platform.audioOutput, handleAudioError);
  let appliedSound: PadSound | null = null;
  let isSending = false;

  function handleAudioError(): void {
    const state = store.getState();
    if (selectPad(state).isOnThisDevice) {
      feedback.showToast({ tone: 'error', message: i18n.t('pads:audioFailed') });
      store.dispatch(
        padChanged({ roomId: selectCurrentRoomId(state), change: { playing: false } }),
      );
    }
  }

  function applySound(): void {
    const { isOnThisDevice: isOn, key, volume, fadeSec } = selectPad(store.getState());
    const sound = { isOn, key, volume, fadeSec };
    if (!shallowEqual(sound, appliedSound)) {
      appliedSound = sound;
      player.applySound(sound);
    }
  }

  async function sendUnsentChange(): Promise<void> {
    const change = selectUnsentPadChange(store.getState());
    if (change === null || isSending || !selectIsConnected(store.getState())) {
      return;
    }
    isSending = true;
    const isApplied = await store.dispatch(sendLiveCommand({ pad: change }));
    isSending = false;
    if (selectUnsentPadChange(store.getState()) !== change) {
      await sendUnsentChange();
    } else if (isApplied || selectIsConnected(store.getState())) {
      store.dispatch(padChangeSent());
    }
  }

  applySound();
  const unsubscribe = store.subscribe(() => {
    applySound();
    void sendUnsentChange();
  });
  return () => {
    unsubscribe();
    player.closeOutput();
  };
}
