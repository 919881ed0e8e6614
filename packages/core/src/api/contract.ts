export interface ApiError {
  code: string;
  message: string;
  field?: string;
}
export interface User {
  id: string;
  email: string;
  isGuest: boolean;
  ccliLicenceNumber: string;
  streamingLicenceNumber: string;
  createdAt: string;
}
export interface AuthSession {
  token: string;
  sessionId: string;
  user: User;
  volunteerRoomId: string | null;
}
export interface Room {
  id: string;
  ownerId?: string;
  name: string;
  followCode?: string;
  timeZone: string;
  lastUsedAt?: string;
  rehearsalUntil?: string;
  createdAt?: string;
}
export interface Section {
  id: string;
  type: 'verse' | 'chorus' | 'bridge' | 'preChorus' | 'tag' | 'intro' | 'outro' | 'other';
  label: string;
  text: string;
  notes: string;
  autoAdvanceSec: number | null;
}
export interface Arrangement {
  id: string;
  name: string;
  sectionIds: string[];
  isDefault: boolean;
}
export interface SongTranslationLine {
  source: string;
  text: string;
}
export interface SongTranslation {
  language: string;
  lines: SongTranslationLine[];
}
export interface Song {
  id: string;
  ownerId?: string;
  title: string;
  author: string;
  key: string;
  ccliNumber: string | null;
  copyright: string;
  language: string;
  sections: Section[];
  arrangements: Arrangement[];
  translations: SongTranslation[];
  version: number;
  updatedAt: string;
}
export interface SongWriteResult {
  song: Song;
  conflictCopy: Song | null;
}
export interface TextSlide {
  id: string;
  title: string;
  text: string;
  notes: string;
  autoAdvanceSec: number | null;
}
export interface MediaSlide {
  id: string;
  ownerId?: string;
  kind: 'image' | 'video';
  title: string;
  storagePath: string;
  fit: 'contain' | 'cover';
  notes: string;
  autoAdvanceSec: number | null;
}
export interface Timer {
  id: string;
  mode: 'down' | 'up';
  durationSec: number;
  label: string;
  targetTime: string | null;
}
export interface SetlistItem {
  id: string;
  roomId: string | null;
  position: number;
  kind: 'song' | 'text' | 'media' | 'timer';
  refId: string;
  arrangementId: string | null;
  keyOverride: string | null;
  loop: boolean;
}
export interface Playlist {
  id: string;
  ownerId?: string;
  name: string;
  items: SetlistItem[];
}
export interface Style {
  id: string;
  roomId: string;
  role: 'main' | 'stage' | 'stream';
  font: 'bricolage' | 'sans' | 'serif';
  sizePt: number;
  color: string;
  bg: string;
  lowerThird: boolean;
  lowerThirdPosition: 'top' | 'bottom';
  alignment: 'left' | 'center' | 'right';
  textEffect: 'none' | 'shadow' | 'outline' | 'box';
  secondLanguage: string | null;
  showCaptions: boolean;
}
export interface Deletion {
  collection:
    | 'rooms'
    | 'songs'
    | 'setlistItems'
    | 'playlists'
    | 'textSlides'
    | 'timers'
    | 'mediaSlides'
    | 'styles';
  id: string;
}
export interface ChangePage {
  syncEpoch: string;
  cursor: number;
  hasMore: boolean;
  remainingCount: number;
  user: User;
  rooms: Room[];
  songs: Song[];
  setlistItems: SetlistItem[];
  playlists: Playlist[];
  textSlides: TextSlide[];
  timers: Timer[];
  mediaSlides: MediaSlide[];
  styles: Style[];
  deletions: Deletion[];
}
export interface ServerInfo {
  version: string;
  publicUrl: string;
}
export interface Invitation {
  code: string;
  url: string;
  expiresAt: string;
}
export interface Volunteer {
  id: string;
  name: string;
  createdAt: string;
  lastSeenAt: string;
}
