export default {
  "newTimer": "New timer",
  "editTimer": "Edit timer",
  "emptyTitle": "Start on time",
  "emptyMessage": "Count down to the service on the main screen, or time the sermon on stage.",
  "type": "Type",
  "types": {
    "down": "Countdown",
    "up": "Count up",
    "target": "To a time"
  },
  "descriptions": {
    "down": "Counts down from {{time}}",
    "up": "Counts up to {{time}}",
    "target": "Counts down until {{time}}"
  },
  "label": "Label",
  "labelPlaceholder": "Service starts in",
  "labelRequired": "Give it a label.",
  "minutes": "Minutes",
  "seconds": "Seconds",
  "durationRange": "Choose from 1 second to 24 hours.",
  "preset": "{{minutes}} min",
  "targetHour": "Hour (0–23)",
  "targetMinute": "Minute",
  "hints": {
    "down": "Stops at zero on the main screen. The stage shows any overtime.",
    "up": "Starts at zero. The stage is warned when this time has passed.",
    "target": "Reaches zero at this time of day in your room."
  },
  "timeOfDay": "Time of day",
  "start": "Start",
  "resume": "Resume",
  "pause": "Pause",
  "reset": "Reset",
  "statuses": {
    "idle": "Ready",
    "running": "Running",
    "paused": "Paused",
    "overtime": "Overtime"
  }
};
