import type { Recording, Unsubscribe } from '../platform';
import type { Operator } from '../store';
import { measureAudioLevel } from './audioLevel';
import { createAudioSender, type Refusal } from './audioSender';
import { levelMeasured, microphoneStopped } from './captionsSlice';

/** A microphone that is unplugged or taken by a phone call delivers no frames and no error. */
export const FRAME_TIMEOUT_MS = 15_000;

/** Records and sends audio until the returned function is called or the stream is refused. */
export function startMicrophoneStream({ store, services }: Operator): Unsubscribe {
  const { platform, socket, feedback, i18n } = services;
  // Android silences the microphone of an app whose screen is off.
  const releaseWakeLock = platform.acquireWakeLock();
  const sendFrame = createAudioSender(socket, abortStream);
  let recording: Recording | undefined;
  let frameTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function stopStream(): void {
    if (!isStopped) {
      isStopped = true;
      clearTimeout(frameTimer);
      recording?.stop();
      releaseWakeLock();
    }
  }

  function abortStream(reason: Refusal | 'microphoneFailed'): void {
    if (!isStopped) {
      stopStream();
      store.dispatch(microphoneStopped());
      feedback.showToast({ tone: 'error', message: i18n.t(`captions:stopReasons.${reason}`) });
    }
  }

  function restartFrameTimer(): void {
    clearTimeout(frameTimer);
    frameTimer = setTimeout(() => abortStream('microphoneFailed'), FRAME_TIMEOUT_MS);
  }

  function handleAudio(pcm: Uint8Array): void {
    if (!isStopped) {
      restartFrameTimer();
      store.dispatch(levelMeasured(measureAudioLevel(pcm)));
      void sendFrame(pcm);
    }
  }

  restartFrameTimer();
  platform.microphone.startRecording(handleAudio).then(
    startedRecording => {
      recording = startedRecording;
      if (isStopped) {
        recording.stop();
      }
    },
    () => abortStream('microphoneFailed'),
  );
  return stopStream;
}
