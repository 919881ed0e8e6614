import type { LiveSlide } from '../../api';
import { formatKey } from '../../songs/keys';
import { colors, sectionColors } from '../../theme';
import { formatClock } from '../clock';
import type { OutputUpdate } from '../outputState';
import { layoutLabels, measureLabels, truncateLabel, type Label } from '../text/layoutLabels';
import { boldTypeface, monoTypeface } from '../text/layoutText';
import { readTimerRun, type TimerReading } from '../timers';
import type { SceneContext } from './context';
import { splitRight, splitTop } from './frames';
import type { Frame, SceneLayer } from './types';

const ROW_HEIGHT = 80;
const GAP = 28;
const pillStyle = { typeface: boldTypeface, fontSize: 36, marginRight: 24 };
const titleStyle = { typeface: boldTypeface, fontSize: 44, marginRight: 12 };
const digitStyle = { typeface: monoTypeface, fontSize: 60 };

function getTimerColor({ isOvertime, isPaused }: TimerReading): string {
  if (isOvertime) {
    return colors.error;
  }
  return isPaused ? colors.textMuted : colors.online;
}

function getStatusLabels({ t, timeMs }: SceneContext, update: OutputUpdate): Label[] {
  const labels: Label[] = [];
  if (update.blanked) {
    const text = t(`stage.${update.blankMode}`);
    labels.push({ ...pillStyle, text, color: colors.white, pillColor: colors.offlineBanner });
  }
  const run = update.timerRunning;
  if (run && run.timerId !== update.slide?.timer?.id) {
    const reading = readTimerRun(run, timeMs);
    const color = getTimerColor(reading);
    labels.push({ ...digitStyle, text: reading.overtimeText, color, marginRight: 56 });
  }
  const { time, dayPeriod } = formatClock(timeMs, update.timeZone);
  labels.push({ ...digitStyle, text: time, color: colors.text, marginRight: dayPeriod ? 16 : 0 });
  if (dayPeriod) {
    labels.push({ ...digitStyle, text: dayPeriod, fontSize: 30, color: colors.textMuted });
  }
  return labels;
}

function getSlideLabels(context: SceneContext, slide: LiveSlide, width: number): Label[] {
  const sectionLabels: Label[] = [];
  if (slide.sectionType && slide.label) {
    const pillColor = sectionColors[slide.sectionType];
    const label = { ...pillStyle, text: slide.label, color: colors.onSection, pillColor };
    sectionLabels.push(truncateLabel(context, label, width / 3));
  }
  const detailLabels = [
    slide.key && context.t('stage.key', { key: formatKey(slide.key) }),
    slide.slideCount > 1 && `${slide.slideIndex + 1}/${slide.slideCount}`,
  ]
    .filter(Boolean)
    .map(detail => ({ ...titleStyle, text: `· ${detail}`, color: colors.textMuted }));
  const titleLabel = truncateLabel(
    context,
    { ...titleStyle, text: slide.title, color: colors.text },
    width - measureLabels(context, [...sectionLabels, ...detailLabels]),
  );
  return [...sectionLabels, titleLabel, ...detailLabels];
}

/** Builds the section, title, key, timer and clock, and returns the frame that remains below. */
export function buildStageHeader(
  context: SceneContext,
  update: OutputUpdate,
): [header: SceneLayer, remainder: Frame] {
  const { safeArea, unit } = context;
  const statusLabels = getStatusLabels(context, update);
  const statusWidth = measureLabels(context, statusLabels);
  const [firstRow, belowFirstRow] = splitTop(safeArea, ROW_HEIGHT * unit, GAP * unit);
  const [statusFrame, besideStatus] = splitRight(firstRow, statusWidth, GAP * unit);
  const [titleFrame, remainder] = context.isPortrait
    ? splitTop(belowFirstRow, ROW_HEIGHT * unit, GAP * unit)
    : [besideStatus, belowFirstRow];
  const titleLabels = update.slide
    ? getSlideLabels(context, update.slide, titleFrame.width)
    : [
        truncateLabel(
          context,
          { ...titleStyle, text: update.roomName, color: colors.textMuted },
          titleFrame.width,
        ),
      ];
  const nodes = [
    ...layoutLabels(context, titleLabels, titleFrame),
    ...layoutLabels(context, statusLabels, statusFrame),
  ];
  return [{ name: 'header', nodes }, remainder];
}
