import type english from '../en/media';

export default {
  "image": "Imagen",
  "video": "Vídeo",
  "text": "Texto",
  "advancesAfter": "avanza tras {{seconds}} s",
  "newMedia": "Imagen o vídeo",
  "newText": "Texto",
  "addToSetlist": "Añadir {{title}} al repertorio",
  "emptyTitle": "Añade avisos, fotos y vídeos",
  "emptyMessage": "Muéstralos entre canciones o usa uno como fondo de la letra.",
  "noMatchesTitle": "Sin resultados",
  "noMatchesMessage": "Revisa la ortografía o prueba con otra palabra.",
  "editor": {
    "newTitle": "Nueva imagen o vídeo",
    "editTitle": {
      "image": "Editar imagen",
      "video": "Editar vídeo"
    },
    "chooseFile": "Elige una imagen o un vídeo",
    "limits": "Imágenes de hasta 20 MB y vídeos de hasta 200 MB",
    "replaceFile": "Cambiar",
    "preview": "Vista previa",
    "playPreview": "Reproducir la vista previa",
    "pausePreview": "Pausar la vista previa",
    "title": "Título",
    "titlePlaceholder": "Avisos",
    "fit": "Ajuste",
    "contain": "Mostrar todo",
    "cover": "Llenar la pantalla",
    "notes": "Notas",
    "notesPlaceholder": "Solo para ti y el escenario",
    "autoAdvance": "Avance automático (segundos)",
    "autoAdvancePlaceholder": "Desactivado",
    "autoAdvanceHint": "Avanza solo mientras Auto está activado."
  },
  "errors": {
    "fileRequired": "Elige primero una imagen o un vídeo.",
    "unreadable": "No se pudo abrir ese archivo. Prueba con otro.",
    "unsupported": "Las pantallas no pueden mostrar ese archivo. Usa JPEG, PNG, WebP, GIF, MP4 o WebM.",
    "tooLarge": "El archivo es demasiado grande. El máximo es 20 MB para imágenes y 200 MB para vídeos.",
    "quotaExceeded": "Tu espacio está lleno. Elimina imágenes o vídeos y reinténtalo.",
    "storageFull": "El servidor se quedó sin espacio. Avisa a quien lo administra y reinténtalo.",
    "interrupted": "El archivo sigue en este dispositivo. Revisa tu conexión y reinténtalo.",
    "titleRequired": "Ponle un título.",
    "tooLong": "Usa como máximo {{limit}} caracteres.",
    "range": "Escribe un número de {{min}} a {{max}}."
  },
  "upload": {
    "queued": "Pendiente de subir",
    "uploading": "Subiendo {{percent}} %",
    "failed": "Error al subir",
    "missing": "Aún sin subir",
    "missingHint": "Abre Versicle en el dispositivo que lo añadió o vuelve a elegir el archivo."
  },
  "sound": {
    "title": "Reproducir el sonido en",
    "current": "Sonido: {{name}}",
    "none": "Elige una pantalla para el sonido",
    "blockedTitle": "El vídeo no tiene sonido",
    "blockedMessage": "El navegador de {{name}} lo bloqueó. Haz clic una vez en esa pantalla para permitirlo."
  },
  "autoAdvance": {
    "off": "Auto no",
    "on": "Auto sí",
    "countdown": "Auto · {{seconds}} s"
  }
} satisfies typeof english;
