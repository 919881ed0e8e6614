const mockSession = { options: undefined, isActive: false, emitFrame: undefined };

jest.mock('react-native-audio-api', () => ({
  AudioContext: class {
    resume = jest.fn();
    close = jest.fn();
  },
  AudioManager: {
    setAudioSessionOptions: options => Object.assign(mockSession, { options }),
    setAudioSessionActivity: async isActive => Object.assign(mockSession, { isActive }),
  },
  PlaybackNotificationManager: { show: jest.fn(), hide: jest.fn() },
}));

jest.mock('react-native-live-audio-stream', () => ({
  init: jest.fn(),
  on: (_event, listener) => Object.assign(mockSession, { emitFrame: () => listener('AAA=') }),
  start: () =>
    Object.assign(mockSession, { options: { iosCategory: 'playAndRecord', iosMode: 'voiceChat' } }),
  stop: jest.fn(),
}));

let audioOutput;
let microphone;

beforeEach(() => {
  jest.resetModules();
  ({ audioOutput } = jest.requireActual('./audioOutput'));
  ({ microphone } = jest.requireActual('./microphone'));
});

async function startCaptions() {
  const recording = await microphone.startRecording(jest.fn());
  mockSession.emitFrame();
  return recording;
}

test('keeps recording when a pad starts', async () => {
  await startCaptions();

  await audioOutput.openContext();

  expect(mockSession.options.iosCategory).toBe('playAndRecord');
});

test('keeps recording when a pad stops', async () => {
  const context = await audioOutput.openContext();
  await startCaptions();

  await audioOutput.closeContext(context);

  expect(mockSession).toMatchObject({ isActive: true, options: { iosCategory: 'playAndRecord' } });
});

test('keeps a pad on the speaker when recording starts', async () => {
  await audioOutput.openContext();

  await startCaptions();

  expect(mockSession.options.iosOptions).toContain('defaultToSpeaker');
});

test('keeps a pad playing when recording stops', async () => {
  await audioOutput.openContext();
  const recording = await startCaptions();

  recording.stop();

  expect(mockSession).toMatchObject({ isActive: true, options: { iosCategory: 'playback' } });
});

test('stays inactive when the first frame arrives after recording has stopped', async () => {
  const recording = await microphone.startRecording(jest.fn());

  recording.stop();
  mockSession.emitFrame();

  expect(mockSession.isActive).toBe(false);
});
