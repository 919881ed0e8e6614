export default {
  "image": "Image",
  "video": "Video",
  "text": "Text",
  "advancesAfter": "advances after {{seconds}} s",
  "newMedia": "Image or video",
  "newText": "Text slide",
  "addToSetlist": "Add {{title}} to the setlist",
  "emptyTitle": "Add notices, photos and videos",
  "emptyMessage": "Show them between songs, or use one as the background behind your lyrics.",
  "noMatchesTitle": "Nothing found",
  "noMatchesMessage": "Check the spelling, or try another word.",
  "editor": {
    "newTitle": "New image or video",
    "editTitle": {
      "image": "Edit image",
      "video": "Edit video"
    },
    "chooseFile": "Choose an image or video",
    "limits": "Images up to 20 MB, videos up to 200 MB",
    "replaceFile": "Replace",
    "preview": "Preview",
    "playPreview": "Play preview",
    "pausePreview": "Pause preview",
    "title": "Title",
    "titlePlaceholder": "Notices",
    "fit": "Fit",
    "contain": "Show all of it",
    "cover": "Fill the screen",
    "notes": "Notes",
    "notesPlaceholder": "Only you and the stage see these",
    "autoAdvance": "Auto-advance (seconds)",
    "autoAdvancePlaceholder": "Off",
    "autoAdvanceHint": "Moves on by itself while Auto is on."
  },
  "errors": {
    "fileRequired": "Choose an image or video first.",
    "unreadable": "That file couldn’t be opened. Try another one.",
    "unsupported": "Screens can’t show that file. Use JPEG, PNG, WebP, GIF, MP4 or WebM.",
    "tooLarge": "That file is too big. Images can be up to 20 MB and videos up to 200 MB.",
    "quotaExceeded": "Your storage is full. Delete some images or videos, then retry.",
    "storageFull": "The server has run out of space. Tell whoever looks after it, then retry.",
    "interrupted": "The file is safe on this device. Check your connection, then retry.",
    "titleRequired": "Give it a title.",
    "tooLong": "Use at most {{limit}} characters.",
    "range": "Enter a number from {{min}} to {{max}}."
  },
  "upload": {
    "queued": "Waiting to upload",
    "uploading": "Uploading {{percent}}%",
    "failed": "Upload failed",
    "missing": "Not uploaded yet",
    "missingHint": "Open Versicle on the device that added it, or choose the file again."
  },
  "sound": {
    "title": "Play sound on",
    "current": "Sound: {{name}}",
    "none": "Choose a display for sound",
    "blockedTitle": "The video has no sound",
    "blockedMessage": "The browser on {{name}} blocked it. Click that screen once to allow sound."
  },
  "autoAdvance": {
    "off": "Auto off",
    "on": "Auto on",
    "countdown": "Auto · {{seconds}} s"
  }
};
