export default {
  title: 'Captions',
  start: 'Start captions',
  stop: 'Stop captions',
  takeOver: 'Use this microphone',
  microphoneOn: 'Microphone on',
  level: 'Microphone level',
  transcript: 'Transcript',
  waitingForSpeech: 'Words appear here as they’re spoken.',
  emptyTitle: 'Caption the sermon',
  emptyMessage:
    'Put this device near the speaker. Their words appear on followers’ phones, and no audio is kept.',
  notConfiguredTitle: 'Captions aren’t set up',
  notConfiguredMessage: 'This server has no speech engine. Ask whoever looks after it to add one.',
  statuses: {
    off: 'Off',
    connecting: 'Connecting…',
    listening: 'Listening on this device',
    otherDevice: 'Listening on another device',
    reconnecting: 'Speech engine unavailable. Trying again…',
    offline: 'Paused until you’re back online',
  },
  permissionTitle: 'Versicle can’t use the microphone',
  permissionMessage:
    'Captions need it to hear the speaker. Allow it in your settings, then start again.',
  browserPermissionMessage:
    'Allow it in this site’s settings, beside the address bar. The address must start with https.',
  stopReasons: {
    superseded: 'Another operator stopped or took over the captions. This microphone is off.',
    microphoneFailed: 'Captions stopped: no sound is coming from the microphone.',
    notConfigured: 'Captions aren’t set up on this server.',
  },
  switch: {
    title: 'Live captions',
    shown: 'Spoken words show on followers’ phones',
    hidden: 'Only operators see the transcript',
    noMicrophone: 'Start the microphone in Captions',
  },
  style: {
    title: 'Show captions',
    description: 'While live captions are on',
  },
};
