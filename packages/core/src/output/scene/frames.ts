import type { Frame, Size } from './types';

/** Moves each edge inwards. Negative insets enlarge the frame. */
export function insetFrame(frame: Frame, horizontal: number, vertical: number): Frame {
  return {
    left: frame.left + horizontal,
    top: frame.top + vertical,
    width: frame.width - 2 * horizontal,
    height: frame.height - 2 * vertical,
  };
}

export function centerFrame(container: Frame, { width, height }: Size): Frame {
  return insetFrame(container, (container.width - width) / 2, (container.height - height) / 2);
}

/** Returns the top `height` pixels of `frame`, and what remains below them and `gap`. */
export function splitTop(frame: Frame, height: number, gap = 0): [top: Frame, remainder: Frame] {
  return [
    { ...frame, height },
    { ...frame, top: frame.top + height + gap, height: frame.height - height - gap },
  ];
}

/** Returns the bottom `height` pixels of `frame`, and what remains above them and `gap`. */
export function splitBottom(
  frame: Frame,
  height: number,
  gap = 0,
): [bottom: Frame, remainder: Frame] {
  const [remainder, bottom] = splitTop(frame, frame.height - height - gap, gap);
  return [bottom, remainder];
}

/** Returns the left `width` pixels of `frame`, and what remains beside them and `gap`. */
export function splitLeft(frame: Frame, width: number, gap = 0): [left: Frame, remainder: Frame] {
  return [
    { ...frame, width },
    { ...frame, left: frame.left + width + gap, width: frame.width - width - gap },
  ];
}

/** Returns the right `width` pixels of `frame`, and what remains beside them and `gap`. */
export function splitRight(frame: Frame, width: number, gap = 0): [right: Frame, remainder: Frame] {
  const [remainder, right] = splitLeft(frame, frame.width - width - gap, gap);
  return [right, remainder];
}
