/** What the frame of the media editor and of the timer editor needs. */
export interface RecordEditor {
  heading: string;
  isNew: boolean;
  /** Whether the record is on the screens. */
  isLive: boolean;
  isDirty: boolean;
  /** Calls `onSaved` only if the form is valid. */
  saveChanges: (onSaved: () => void) => Promise<void>;
  /** Asks first. Null for a new record and for a volunteer. */
  deleteRecord: ((onDeleted: () => void) => Promise<void>) | null;
}
