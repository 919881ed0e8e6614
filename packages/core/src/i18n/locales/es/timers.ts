import type english from '../en/timers';

export default {
  timerCount_one: '{{count, number}} contador',
  timerCount_other: '{{count, number}} contadores',
  timerCount_zero: 'Aún no hay contadores',
  newTimer: 'Nuevo contador',
  editTimer: 'Editar contador',
  addFirst: 'Añadir un contador',
  emptyTitle: 'Empieza a tiempo',
  emptyMessage:
    'Muestra una cuenta atrás en la pantalla principal o cronometra el sermón en el escenario.',
  type: 'Tipo',
  types: {
    down: 'Cuenta atrás',
    up: 'Cronómetro',
    target: 'Hasta una hora',
  },
  descriptions: {
    down: 'Cuenta atrás desde {{time}}',
    up: 'Cuenta hasta {{time}}',
    target: 'Hasta las {{time}}',
  },
  label: 'Etiqueta',
  labelPlaceholder: 'El culto empieza en',
  labelRequired: 'Ponle una etiqueta.',
  minutes: 'Minutos',
  seconds: 'Segundos',
  durationRange: 'Elige entre 1 segundo y 24 horas.',
  preset: '{{minutes}} min',
  targetHour: 'Hora (0–23)',
  targetMinute: 'Minuto',
  hints: {
    down: 'Se detiene en cero en la pantalla principal. El escenario muestra el tiempo excedido.',
    up: 'Empieza en cero. El escenario recibe un aviso al pasar este tiempo.',
    target: 'Llega a cero a esta hora en tu sala.',
  },
  timeOfDay: 'Hora del día',
  start: 'Iniciar',
  resume: 'Reanudar',
  pause: 'Pausar',
  reset: 'Reiniciar',
  statuses: {
    idle: 'Listo',
    running: 'En marcha',
    paused: 'En pausa',
    overtime: 'Tiempo excedido',
  },
} satisfies typeof english;
