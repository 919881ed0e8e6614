export * from './serverUrl';
export { settingsChanged } from './settingsSlice';
export * from './useLicenceForm';
export * from './useServerAddressForm';
export * from './useSettings';
