/** Connects a text input to one value of a form. */
export interface TextBinding {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

/** Binds a number of seconds to a text input. An input without digits means null. */
export function bindSeconds(
  seconds: number | null,
  onChange: (seconds: number | null) => void,
  error: string | undefined,
): TextBinding {
  return {
    value: seconds === null ? '' : String(seconds),
    error,
    onChangeText(text) {
      const digits = text.replace(/\D/g, '');
      onChange(digits === '' ? null : Number(digits));
    },
  };
}
