export default {
  button: 'Pad',
  buttonWithKey: 'Pad · {{key}}',
  title: 'Worship pad',
  subtitle: 'A soft chord that follows each song’s key',
  switch: 'Play pad',
  statuses: {
    off: 'Sounds from this device',
    playing: 'Playing in {{key}} on this device',
    noKey: 'Silent until a song with a key is live',
    otherDevice: 'Switched on from another device or an earlier visit',
  },
  playHere: 'Play on this device',
  volume: 'Volume',
  volumeValue: '{{percent}}%',
  fade: 'Fade time',
  fadeValue: '{{seconds}} s',
  audioFailed: 'This device couldn’t start the pad. Check its sound output and try again.',
};
