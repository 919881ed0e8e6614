import { toBase64 } from '@exodus/bytes/base64.js';
import type { CaptionAudio, CaptionStart, CommandAck } from '../api';
import { createId } from '../records';
import type { Services } from '../store';

/** Audio beyond this backlog is dropped, so that it cannot queue ahead of slide commands. */
export const MAX_UNACKNOWLEDGED_FRAME_COUNT = 8;
export const START_RETRY_DELAY_MS = 1_000;

export type Refusal = 'superseded' | 'notConfigured';

const REFUSALS_BY_ERROR_CODE: Record<string, Refusal> = {
  superseded: 'superseded',
  not_configured: 'notConfigured',
};

/** Returns a function that sends a frame, first starting or resuming the stream if there is none. */
export function createAudioSender(
  socket: Services['socket'],
  onRefusal: (refusal: Refusal) => void,
): (pcm: Uint8Array) => Promise<void> {
  const microphoneId = createId();
  let stream: 'none' | 'starting' | 'started' = 'none';
  let isResuming = false;
  let nextStartAtMs = 0;
  let unacknowledgedFrameCount = 0;

  /** Resolves to the error code, or to undefined on success. */
  async function emitEvent(
    event: string,
    payload: CaptionStart | CaptionAudio,
  ): Promise<string | undefined> {
    const errorCode = await socket.emitWithAck<CommandAck>(event, payload).then(
      ack => ack.error?.code,
      () => 'network',
    );
    const refusal = REFUSALS_BY_ERROR_CODE[errorCode ?? ''];
    if (refusal !== undefined) {
      onRefusal(refusal);
    }
    return errorCode;
  }

  async function startStream(): Promise<void> {
    stream = 'starting';
    const errorCode = await emitEvent('caption:start', { microphoneId, isResuming });
    stream = errorCode === undefined ? 'started' : 'none';
    isResuming ||= errorCode === undefined;
    nextStartAtMs = Date.now() + START_RETRY_DELAY_MS;
  }

  return async pcm => {
    if (stream === 'none' && Date.now() >= nextStartAtMs) {
      await startStream();
    }
    if (stream !== 'started' || unacknowledgedFrameCount >= MAX_UNACKNOWLEDGED_FRAME_COUNT) {
      return;
    }
    unacknowledgedFrameCount += 1;
    const errorCode = await emitEvent('caption:audio', { pcm: toBase64(pcm) });
    unacknowledgedFrameCount -= 1;
    // After a reconnection the server answers not_found, so a lost frame alone needs no restart.
    if (errorCode !== undefined && errorCode !== 'network' && stream === 'started') {
      stream = 'none';
    }
  };
}
