import type english from '../en/media';

export default {
  "image": "Imagem",
  "video": "Vídeo",
  "text": "Texto",
  "advancesAfter": "avança após {{seconds}} s",
  "newMedia": "Imagem ou vídeo",
  "newText": "Texto",
  "addToSetlist": "Adicionar {{title}} ao repertório",
  "emptyTitle": "Adicione avisos, fotos e vídeos",
  "emptyMessage": "Mostre-os entre as músicas ou use um como fundo da letra.",
  "noMatchesTitle": "Nada encontrado",
  "noMatchesMessage": "Confira a grafia ou tente outra palavra.",
  "editor": {
    "newTitle": "Nova imagem ou vídeo",
    "editTitle": {
      "image": "Editar imagem",
      "video": "Editar vídeo"
    },
    "chooseFile": "Escolha uma imagem ou um vídeo",
    "limits": "Imagens de até 20 MB e vídeos de até 200 MB",
    "replaceFile": "Trocar",
    "preview": "Prévia",
    "playPreview": "Reproduzir a prévia",
    "pausePreview": "Pausar a prévia",
    "title": "Título",
    "titlePlaceholder": "Avisos",
    "fit": "Ajuste",
    "contain": "Mostrar tudo",
    "cover": "Preencher a tela",
    "notes": "Notas",
    "notesPlaceholder": "Só você e o palco veem",
    "autoAdvance": "Avanço automático (segundos)",
    "autoAdvancePlaceholder": "Desativado",
    "autoAdvanceHint": "Avança sozinho enquanto o Auto está ligado."
  },
  "errors": {
    "fileRequired": "Escolha primeiro uma imagem ou um vídeo.",
    "unreadable": "Não foi possível abrir esse arquivo. Tente outro.",
    "unsupported": "As telas não conseguem mostrar esse arquivo. Use JPEG, PNG, WebP, GIF, MP4 ou WebM.",
    "tooLarge": "O arquivo é grande demais. O máximo é 20 MB para imagens e 200 MB para vídeos.",
    "quotaExceeded": "Seu espaço está cheio. Exclua imagens ou vídeos e tente de novo.",
    "storageFull": "O servidor ficou sem espaço. Avise quem cuida dele e tente de novo.",
    "interrupted": "O arquivo continua neste aparelho. Confira a conexão e tente de novo.",
    "titleRequired": "Dê um título.",
    "tooLong": "Use no máximo {{limit}} caracteres.",
    "range": "Digite um número de {{min}} a {{max}}."
  },
  "upload": {
    "queued": "Aguardando envio",
    "uploading": "Enviando {{percent}}%",
    "failed": "Falha no envio",
    "missing": "Ainda não enviado",
    "missingHint": "Abra o Versicle no aparelho que o adicionou ou escolha o arquivo de novo."
  },
  "sound": {
    "title": "Tocar o som em",
    "current": "Som: {{name}}",
    "none": "Escolha uma tela para o som",
    "blockedTitle": "O vídeo está sem som",
    "blockedMessage": "O navegador de {{name}} bloqueou o som. Clique uma vez nessa tela para permitir."
  },
  "autoAdvance": {
    "off": "Auto não",
    "on": "Auto sim",
    "countdown": "Auto · {{seconds}} s"
  }
} satisfies typeof english;
