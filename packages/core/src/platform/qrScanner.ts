/** Props of a camera view that fills its parent. It needs the camera permission. */
export interface QrScannerProps {
  /** Called with the decoded text, repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  /** Called when the device has no camera or the camera cannot start. */
  onError: () => void;
}
