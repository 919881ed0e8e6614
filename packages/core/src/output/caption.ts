import type { CaptionLine } from '../api';

/** The last final sentence and the words that the recogniser may still revise. */
export interface Caption {
  finalText: string;
  interimText: string;
}

export function applyCaptionLine(caption: Caption | null, line: CaptionLine): Caption {
  return line.final
    ? { finalText: line.text, interimText: '' }
    : { finalText: caption?.finalText ?? '', interimText: line.text };
}
