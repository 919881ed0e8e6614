import type { SetlistItem } from '../api';
import { createId } from '../records/createId';

/** The server's limit on the items of one setlist or playlist. */
export const MAX_ITEM_COUNT = 500;

export type ItemKind = SetlistItem['kind'];

/** A reference to a library record, with optional item settings. */
export type ItemTemplate = Pick<SetlistItem, 'kind' | 'refId'> & Partial<SetlistItem>;

/** Creates an item with a fresh id. `roomId` is null for a playlist item. */
export function createItem(template: ItemTemplate, roomId: string | null): SetlistItem {
  const { kind, refId, arrangementId = null, keyOverride = null, loop = false } = template;
  return { id: createId(), roomId, position: 0, kind, refId, arrangementId, keyOverride, loop };
}
