import type { LiveUpdate, Style } from '../api';
import type { Caption } from './caption';

export type DisplayRole = Style['role'];

export const displayRoles: DisplayRole[] = ['main', 'stage', 'stream'];

/** The fields of a LiveUpdate that an output draws. */
export type OutputUpdate = Omit<
  LiveUpdate,
  'rev' | 'itemId' | 'slideIndex' | 'autoAdvance' | 'pad' | 'serverTime' | 'translationOn'
>;

/** The input of an output view, on a display and in an operator's preview. */
export interface OutputState {
  update: OutputUpdate;
  /** The origin that root-relative media URLs resolve against. */
  serverUrl: string;
  /** Server time minus device time. */
  clockOffsetMs: number;
  caption: Caption | null;
  isOffline: boolean;
}

/** A preview may pass an absolute `url`, for a file that is still on the device. */
export function resolveMediaUrl({ serverUrl }: OutputState, url: string): string {
  return url.startsWith('/') ? serverUrl + url : url;
}
