export type DevicePermission = 'camera' | 'microphone';

export interface DevicePermissions {
  /** Prompts for `permission` if the system still allows a prompt. Returns whether it is granted. */
  requestPermission(permission: DevicePermission): Promise<boolean>;
  /** Absent in browsers, which do not let a page open its own settings. */
  openSettings?: () => Promise<void>;
}
