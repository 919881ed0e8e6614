// Hermes lacks these APIs. uuid needs crypto.getRandomValues, i18next needs Intl.PluralRules, and
// the import parsers' libraries use TextDecoder.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import 'intl-pluralrules';
import 'react-native-get-random-values';

globalThis.TextDecoder ??= TextDecoder;
