// The built-ins that the display uses and Chromium 53 lacks. An end-to-end test runs the display
// with every newer built-in removed.
import 'core-js/es/array/flat-map';
import 'core-js/es/global-this';
import 'core-js/es/object/entries';
import 'core-js/es/object/get-own-property-descriptors';
import 'core-js/es/object/values';
import 'core-js/es/string/pad-start';
