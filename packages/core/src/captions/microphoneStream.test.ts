import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestOperator } from '../testing';
import { MAX_UNACKNOWLEDGED_FRAME_COUNT, START_RETRY_DELAY_MS } from './audioSender';
import { FRAME_TIMEOUT_MS, startMicrophoneStream } from './microphoneStream';

/** `acknowledgeAudio` answers each caption:audio event. */
function startStream(acknowledgeAudio = async () => ({})) {
  const operator = createTestOperator();
  const events = [];
  const stopRecording = vi.fn();
  let deliverAudio;
  operator.platform.microphone.startRecording = async onAudio => {
    deliverAudio = onAudio;
    return { stop: stopRecording };
  };
  operator.services.socket.emitWithAck = async (event, payload) => {
    events.push({ event, ...payload });
    return event === 'caption:audio' ? acknowledgeAudio() : {};
  };
  const stopStream = startMicrophoneStream(operator);

  async function recordFrames(frameCount) {
    for (let index = 0; index < frameCount; index += 1) {
      deliverAudio(Uint8Array.of(1, 2));
      await vi.advanceTimersByTimeAsync(START_RETRY_DELAY_MS);
    }
  }
  return { ...operator, events, stopRecording, stopStream, recordFrames };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('starts a stream before its first frame', async () => {
  const { events, recordFrames } = startStream();

  await recordFrames(1);

  expect(events).toMatchObject([
    { event: 'caption:start', isResuming: false },
    { event: 'caption:audio', pcm: 'AQI=' },
  ]);
});

test('resumes a stream that the server has lost', async () => {
  const { events, recordFrames } = startStream(async () => ({ error: { code: 'not_found' } }));

  await recordFrames(2);

  expect(events[2]).toEqual({ ...events[0], isResuming: true });
});

test('drops audio while the connection is congested', async () => {
  const { events, recordFrames } = startStream(() => new Promise(() => {}));

  await recordFrames(20);

  expect(events.filter(({ pcm }) => pcm)).toHaveLength(MAX_UNACKNOWLEDGED_FRAME_COUNT);
});

test('stops recording and says why when another device takes over', async () => {
  const { stopRecording, feedback, recordFrames } = startStream(async () => ({
    error: { code: 'superseded' },
  }));

  await recordFrames(1);

  expect(stopRecording).toHaveBeenCalledOnce();
  expect(feedback.getState().toast.message).toMatch(/Another operator/);
});

test('reports a microphone that delivers no audio', async () => {
  const { feedback } = startStream();

  await vi.advanceTimersByTimeAsync(FRAME_TIMEOUT_MS);

  expect(feedback.getState().toast.message).toMatch(/no sound is coming/);
});

test('releases a microphone that opens after the stream was stopped', async () => {
  const { stopStream, stopRecording, events, recordFrames } = startStream();

  stopStream();
  await recordFrames(1);

  expect(stopRecording).toHaveBeenCalledOnce();
  expect(events).toEqual([]);
});
