import { AudioManager, type SessionOptions } from 'react-native-audio-api';

type SessionHolder = 'playback' | 'recording';

const PLAYBACK_OPTIONS: SessionOptions = { iosCategory: 'playback', iosMode: 'default' };
const RECORDING_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  // Without these options, playAndRecord routes a pad to the earpiece.
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
  iosAllowHaptics: true,
};

// iOS has one audio session per app, so pads and captions must share it. Android ignores these calls.
const holders = new Set<SessionHolder>();

async function configureSession(): Promise<void> {
  AudioManager.setAudioSessionOptions(
    holders.has('recording') ? RECORDING_OPTIONS : PLAYBACK_OPTIONS,
  );
  await AudioManager.setAudioSessionActivity(holders.size > 0);
}

export function acquireAudioSession(holder: SessionHolder): Promise<void> {
  holders.add(holder);
  return configureSession();
}

export function releaseAudioSession(holder: SessionHolder): Promise<void> {
  holders.delete(holder);
  return configureSession();
}
