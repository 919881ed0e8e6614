import type english from '../en/welcome';

export default {
  headline: 'Cada palabra,\nen <accent>cada pantalla</accent>,\ndesde tu móvil.',
  tagline:
    'Proyector, monitor de escenario, transmisión y los móviles de la congregación. Gratis para iglesias.',
  getStarted: 'Empezar',
  signIn: 'Iniciar sesión',
  joinRoom: 'Unirse a una sala con invitación',
  serverAddress: 'Dirección del servidor',
  sessionRevoked: 'Se ha cerrado tu sesión. Tu trabajo sigue en este dispositivo.',
  nameRoom: {
    title: 'Ponle nombre a tu sala',
    message:
      'Una sala reúne un repertorio y las pantallas que lo muestran. Puedes cambiarle el nombre más tarde.',
    label: 'Nombre de la sala',
    placeholder: 'Tu culto o tu espacio',
    submit: 'Crear sala',
    settings: 'Ajustes',
    suggestions: {
      morning: 'Domingo AM',
      hall: 'Salón principal',
      youth: 'Jóvenes',
    },
  },
} satisfies typeof english;
