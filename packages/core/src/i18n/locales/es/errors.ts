import type english from '../en/errors';

export default {
  network: 'No se puede conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
  unavailable: 'El servidor no está disponible ahora. Inténtalo en un momento.',
  unknown: 'Algo salió mal. Inténtalo de nuevo.',
  validation_failed: 'Algunos datos no se aceptaron. Revísalos e inténtalo de nuevo.',
  unauthorized: 'Tu sesión se cerró. Inicia sesión de nuevo para continuar.',
  forbidden: 'Solo el titular de la cuenta puede hacer eso.',
  not_found: 'Eso ya no existe.',
  record_deleted: 'Eso se eliminó en otro dispositivo.',
  live_item_unconfirmed: 'Estaba en las pantallas en ese momento, así que no se cambió.',
  limit_exceeded: 'Eso supera el límite de tamaño.',
  rate_limited: 'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
  code_expired: 'Ese código ha caducado. Pide uno nuevo.',
  code_unknown: 'No reconocemos ese código. Revísalo e inténtalo de nuevo.',
  invalid_credentials: 'El correo y la contraseña no coinciden.',
  email_taken: 'Ese correo ya tiene una cuenta. Inicia sesión.',
  superseded:
    'Otra persona cambió las diapositivas mientras no tenías conexión, así que se mantuvo su cambio.',
  not_configured: 'Este servidor no está configurado para eso.',
} satisfies typeof english;
