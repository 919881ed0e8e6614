import { spacing } from '@versicle/core/theme';

export const PANE_GAP = spacing.lg;

const TWO_PANE_MIN_WIDTH = 700;
const THREE_PANE_MIN_WIDTH = 1000;
const MIN_CARD_WIDTH = 165;
const MAX_COLUMN_COUNT = 3;

export interface LiveWindow {
  width: number;
  fontScale: number;
  /** The sum of the left and right padding of the screen. */
  horizontalInset: number;
}

export interface LiveLayout {
  /** 0 when the rail replaces the setlist pane. */
  setlistPaneWidth: number;
  /** 0 when there is no preview pane. */
  previewPaneWidth: number;
  columnCount: number;
}

/** Chooses the layout from the window, not the device type, so that Split View works. */
export function getLiveLayout({ width, fontScale, horizontalInset }: LiveWindow): LiveLayout {
  const setlistPaneWidth = width >= TWO_PANE_MIN_WIDTH ? Math.max(290, Math.round(width / 4)) : 0;
  const previewPaneWidth = width >= THREE_PANE_MIN_WIDTH ? Math.round(width / 4) : 0;
  const gridWidth = [setlistPaneWidth, previewPaneWidth]
    .filter(paneWidth => paneWidth > 0)
    .reduce(
      (remainingWidth, paneWidth) => remainingWidth - paneWidth - PANE_GAP,
      width - horizontalInset - 2 * spacing.screenMargin,
    );
  // Cards widen more slowly than their text, so a slightly larger font keeps two columns.
  const fittingCount = Math.floor(gridWidth / (MIN_CARD_WIDTH * Math.cbrt(fontScale)));
  return {
    setlistPaneWidth,
    previewPaneWidth,
    columnCount: Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT),
  };
}
