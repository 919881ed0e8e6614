export { fontFamilies } from './fonts';
export { formatGradient } from './formatGradient';
export { OutputView } from './OutputView';
export { PairingView } from './PairingView';
