export interface ConfirmationOptions {
  title: string;
  /** Names the consequence, such as "Also removes it from 2 playlists". */
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Confirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export interface Toast {
  title?: string;
  message: string;
  tone?: 'neutral' | 'error';
  action?: { label: string; onSelect: () => void };
}

/** One entry of an action sheet on the phone or of a menu in the control panel. */
export interface MenuAction {
  id: string;
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Set on every entry of a menu that selects one value. */
  isSelected?: boolean;
  onSelect: () => void;
}

export interface Feedback {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm: (options: ConfirmationOptions) => Promise<boolean>;
  /** Replaces the visible toast, if there is one. */
  showToast: (toast: Toast) => void;
}

export interface FeedbackState {
  confirmation: Confirmation | null;
  toast: Toast | null;
}
