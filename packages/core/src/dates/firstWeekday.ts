const SUNDAY = 0;
const MONDAY = 1;

/** From CLDR 48. Hermes has no Intl.Locale to look them up. */
const sundayFirstRegions = (
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
  'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'
).split(' ');

/** Returns the day that starts a week in the region of `locale`, numbered as by `Date.getDay`. */
export function getFirstWeekday(locale: string): typeof SUNDAY | typeof MONDAY {
  return locale.split('-').some(subtag => sundayFirstRegions.includes(subtag)) ? SUNDAY : MONDAY;
}
