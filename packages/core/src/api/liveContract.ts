import type { ApiError, Section, Style, Timer } from '.';

export interface Display {
  id: string;
  roomId: string;
  kind: 'tv' | 'browser';
  role: 'main' | 'stage' | 'stream';
  name: string;
  lastSeen: string | null;
  online: boolean;
  soundBlocked: boolean;
}
export interface PairingCode {
  code: string;
  url: string;
  expiresAt: string;
  expiresInSec: number;
  displayToken: string;
}
export interface DisplayLink {
  display: Display;
  url: string;
  code: string;
  expiresAt: string;
}
export interface StageMessage {
  text: string | null;
}
export interface DisplayPresence {
  displays: Display[];
  followerCount: number;
  followerLanguages: Record<string, number>;
}
export interface SessionEnd {
  reason: 'unpaired' | 'follow_code_changed' | 'room_deleted' | 'session_revoked';
}
export interface CaptionLine {
  roomId: string;
  text: string;
  final: boolean;
  at: string;
}
export interface LiveMove {
  itemId: string;
  slideIndex: number;
  sectionId?: string;
  occurrenceIndex?: number;
  sectionSlideIndex?: number;
}
export interface PadChange {
  playing?: boolean;
  fadeSec?: number;
  volume?: number;
  deviceId?: string;
}
export interface TimerChange {
  action: 'start' | 'pause' | 'reset';
  timerId: string;
}
export interface LiveCommand {
  id: string;
  move?: LiveMove;
  blank?: 'none' | 'clear' | 'black';
  offlineSinceRev?: number;
  stageMessage?: string;
  autoAdvance?: boolean;
  pad?: PadChange;
  timer?: TimerChange;
  translationOn?: boolean;
  captionsOn?: boolean;
  followCodeVisible?: boolean;
  soundDisplayId?: string;
}
export interface CommandAck {
  rev: number;
  error?: ApiError;
}
export interface PadState {
  key: string | null;
  playing: boolean;
  fadeSec: number;
  volume: number;
  deviceId: string | null;
}
export interface TimerRun {
  timerId: string;
  startedAt: string;
  pausedRemaining: number | null;
  mode: 'down' | 'up';
  label: string;
  durationSec: number;
}
export interface CopyrightNotice {
  title: string;
  author: string;
  copyright: string;
  licenceNumber: string;
}
export interface TranslatedLine {
  text: string;
  origin: 'church' | 'machine' | 'original';
}
export interface SlideTranslation {
  language: string;
  lines: TranslatedLine[];
}
export interface LiveMedia {
  kind: 'image' | 'video';
  url: string;
  fit: 'contain' | 'cover';
}
export interface LiveSlide {
  itemId: string;
  kind: 'song' | 'text' | 'image' | 'video' | 'timer';
  title: string;
  text: string;
  label: string;
  sectionType?: Section['type'];
  key?: string;
  language?: string;
  slideIndex: number;
  slideCount: number;
  notes?: string;
  media?: LiveMedia;
  timer?: Timer;
}
export interface LiveUpdate {
  rev: number;
  itemId: string | null;
  slideIndex: number;
  blanked: boolean;
  blankMode: 'clear' | 'black';
  autoAdvance: boolean;
  pad: PadState;
  timerRunning: TimerRun | null;
  stageMessage: string | null;
  captionsOn: boolean;
  translationOn: boolean;
  role: 'operator' | 'main' | 'stage' | 'stream' | 'follower';
  roomName: string;
  serverTime: string;
  slide: LiveSlide | null;
  copyright?: CopyrightNotice;
  translation?: SlideTranslation;
  timeZone?: string;
  style?: Style;
  backgroundMedia?: LiveMedia;
  itemSlideTexts?: string[];
  preloadMediaUrl?: string;
  slideStartedAt?: string;
  followCode?: string;
  followUrl?: string;
  followCodeVisible?: boolean;
  playsSound?: boolean;
  nextSlide?: LiveSlide;
  autoAdvanceAt?: string;
  soundDisplayId?: string;
}
