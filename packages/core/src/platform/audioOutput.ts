export interface AudioOutput {
  /** Creates a running audio context that keeps playing while the device is locked. */
  openContext(): Promise<AudioContext>;
  /** Closes `context` and releases the system's audio session. */
  closeContext(context: AudioContext): Promise<void>;
}
