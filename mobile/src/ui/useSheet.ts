import { useCallback, useState } from 'react';

export interface SheetState<Value> {
  /** What the sheet was opened for. It outlasts `close`, so that the content shows while it slides out. */
  value: Value | undefined;
  isVisible: boolean;
  open: (value: Value) => void;
  close: () => void;
}

export function useSheet<Value = void>(): SheetState<Value> {
  const [state, setState] = useState<{ value?: Value; isVisible: boolean }>({ isVisible: false });
  return {
    value: state.value,
    isVisible: state.isVisible,
    open: useCallback(value => setState({ value, isVisible: true }), []),
    close: useCallback(() => setState(({ value }) => ({ value, isVisible: false })), []),
  };
}
