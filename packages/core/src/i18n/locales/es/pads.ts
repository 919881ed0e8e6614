import type english from '../en/pads';

export default {
  button: 'Pad',
  buttonWithKey: 'Pad · {{key}}',
  title: 'Pad de adoración',
  subtitle: 'Un acorde suave que sigue el tono de cada canción',
  switch: 'Reproducir el pad',
  statuses: {
    off: 'Suena en este dispositivo',
    playing: 'Sonando en {{key}} en este dispositivo',
    noKey: 'En silencio hasta mostrar una canción con tono',
    otherDevice: 'Activado desde otro dispositivo o en una sesión anterior',
  },
  playHere: 'Reproducir en este dispositivo',
  volume: 'Volumen',
  volumeValue: '{{percent}} %',
  fade: 'Duración del fundido',
  fadeValue: '{{seconds}} s',
  audioFailed: 'Este dispositivo no pudo iniciar el pad. Revisa su salida de sonido y reinténtalo.',
} satisfies typeof english;
