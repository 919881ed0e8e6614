export default {
  "title": "Displays",
  "onlineCount": "{{onlineCount}} of {{displayCount}} online",
  "emptyTitle": "Connect your first screen",
  "emptyMessage": "Open the Versicle TV app, or {{address}} in any browser, to get a code.",
  "emptyVolunteerTitle": "No screens yet",
  "emptyVolunteerMessage": "The account owner can connect screens to this room.",
  "offlineNotice": "You’re not connected, so this list may be out of date.",
  "roles": {
    "main": "Main",
    "stage": "Stage",
    "stream": "Stream"
  },
  "roleDescriptions": {
    "main": "Lyrics and media for the congregation",
    "stage": "Next slide, clock and messages for the band",
    "stream": "A see-through overlay for OBS"
  },
  "defaultNames": {
    "main": "Projector",
    "stage": "Band monitor",
    "stream": "OBS"
  },
  "previewOf": "{{role}} preview",
  "status": {
    "online": "Online",
    "playsSound": "Online · video sound",
    "soundBlocked": "Sound blocked · click that screen",
    "lastSeen": "Last seen {{time}}",
    "neverSeen": "Not opened yet",
    "unknown": "Status unknown"
  },
  "roleOf": "Role of {{name}}: {{role}}",
  "chooseRole": "What should it show?",
  "playSoundHere": "Play video sound here",
  "name": "Name",
  "nameRequired": "Give this screen a name.",
  "nameTooLong": "Use {{maxLength}} characters or fewer.",
  "renameTitle": "Rename screen",
  "unpair": {
    "action": "Unpair",
    "title": "Unpair {{name}}?",
    "message": "It stops showing this room straight away."
  },
  "newLink": {
    "action": "Make a new link",
    "title": "Make a new link for {{name}}?",
    "message": "The screen disconnects until you open the new link on it."
  },
  "pair": {
    "scan": "Scan QR",
    "enterCode": "Enter a code",
    "title": "Connect a screen",
    "subtitle": "Scan or type the code that it shows",
    "description": "The screen will show {{roomName}}.",
    "code": "Code on the screen",
    "hint": "No code? Open {{address}} on that screen.",
    "submit": "Connect",
    "wrongLength": "The code has {{length}} letters and numbers.",
    "expired": "Code expired — refresh on the TV",
    "foreignQrCode": "That QR code isn’t from a Versicle screen.",
    "connected": "{{name}} is connected"
  },
  "link": {
    "title": "Browser link",
    "subtitle": "For a laptop, a smart TV or OBS",
    "submit": "Create link",
    "openHeading": "Open this link",
    "openHint": "It works until you unpair the screen. Anyone with the link can see it, so keep it to your team.",
    "obsHint": "In OBS, add a Browser source with this link, 1920 wide and 1080 high.",
    "share": "Share link",
    "copy": "Copy link",
    "codeHeading": "Or type a code",
    "codeHint": "Open {{address}} and choose “Have a browser link code?”. The code works once, for 10 minutes."
  },
  "local": {
    "title": "Open a display on this computer",
    "description": "Drag the new window to the projector, then click it for full screen.",
    "submit": "Open window",
    "summary": "For a projector or monitor that’s plugged in here"
  },
  "scanner": {
    "deniedTitle": "The camera is switched off",
    "deniedMessage": "Versicle uses it only to scan QR codes. Allow it in settings, or type the code below.",
    "unavailableTitle": "The camera isn’t available",
    "unavailableMessage": "Type the code below instead."
  }
};
