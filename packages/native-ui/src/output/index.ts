export { getFontFamily } from './fonts';
export { GradientView } from './GradientView';
export { OutputView } from './OutputView';
export { PairingView } from './PairingView';
