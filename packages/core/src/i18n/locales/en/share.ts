export default {
  "title": "Share",
  "summary": "Lyrics on everyone’s phones",
  "followerCount": "{{followerCount}} following",
  "translationOn": "translation on",
  "qrCode": "Follower QR code",
  "explanation": "Anyone can scan this to follow along.\nNo app, no account.",
  "shareLink": "Share link",
  "copyLink": "Copy link",
  "showCode": "Show code on screen",
  "hideCode": "Hide code from screen",
  "unavailableTitle": "No code yet",
  "unavailableMessage": "Your room’s code appears as soon as you’re connected.",
  "offlineNotice": "You’re not connected. The code still works, but you can’t show or change it now.",
  "newCode": {
    "action": "Make a new code",
    "title": "Make a new code?",
    "message": "Everyone following now is disconnected, and printed codes stop working."
  },
  "poster": {
    "print": "Print poster",
    "heading": "Follow the words on your phone",
    "instructions": "Scan with your camera, or type this code at {{address}}"
  }
};
