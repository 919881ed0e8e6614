import type english from '../en/pads';

export default {
  button: 'Pad',
  buttonWithKey: 'Pad · {{key}}',
  title: 'Pad de adoração',
  subtitle: 'Um acorde suave que segue o tom de cada música',
  switch: 'Tocar o pad',
  statuses: {
    off: 'O som sai deste dispositivo',
    playing: 'Tocando em {{key}} neste dispositivo',
    noKey: 'Em silêncio até uma música com tom entrar ao vivo',
    otherDevice: 'Ligado em outro dispositivo ou em uma sessão anterior',
  },
  playHere: 'Tocar neste dispositivo',
  volume: 'Volume',
  volumeValue: '{{percent}}%',
  fade: 'Tempo de transição',
  fadeValue: '{{seconds}} s',
  audioFailed:
    'Este dispositivo não conseguiu iniciar o pad. Confira a saída de som e tente de novo.',
} satisfies typeof english;
