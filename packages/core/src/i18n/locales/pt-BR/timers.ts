import type english from '../en/timers';

export default {
  newTimer: 'Novo cronômetro',
  editTimer: 'Editar cronômetro',
  emptyTitle: 'Comece na hora',
  emptyMessage: 'Mostre uma contagem regressiva na tela principal ou cronometre o sermão no palco.',
  type: 'Tipo',
  types: {
    down: 'Regressiva',
    up: 'Progressiva',
    target: 'Até um horário',
  },
  descriptions: {
    down: 'Regressiva a partir de {{time}}',
    up: 'Conta até {{time}}',
    target: 'Regressiva até as {{time}}',
  },
  label: 'Rótulo',
  labelPlaceholder: 'O culto começa em',
  labelRequired: 'Dê um rótulo.',
  minutes: 'Minutos',
  seconds: 'Segundos',
  durationRange: 'Escolha de 1 segundo a 24 horas.',
  preset: '{{minutes}} min',
  targetHour: 'Hora (0–23)',
  targetMinute: 'Minuto',
  hints: {
    down: 'Para no zero na tela principal. O palco mostra o tempo excedido.',
    up: 'Começa do zero. O palco é avisado quando esse tempo passa.',
    target: 'Chega a zero neste horário na sua sala.',
  },
  timeOfDay: 'Horário',
  start: 'Iniciar',
  resume: 'Retomar',
  pause: 'Pausar',
  reset: 'Zerar',
  statuses: {
    idle: 'Pronto',
    running: 'Em andamento',
    paused: 'Pausado',
    overtime: 'Tempo esgotado',
  },
} satisfies typeof english;
