import type { SetlistItem } from '../api';
import {
  collectionsByItemKind,
  type AnyRecord,
  type Collection,
  type Entities,
} from './collections';
import type { DeleteWrite, RecordWrite, Write } from './writes';

const ITEM_COLLECTIONS: Collection[] = ['setlistItems', 'playlists'];

/** The collections that a deletion cascades to, as it does on the server. */
const dependentCollections: Record<Collection, Collection[]> = {
  rooms: ['setlistItems', 'styles'],
  songs: ITEM_COLLECTIONS,
  textSlides: ITEM_COLLECTIONS,
  mediaSlides: ITEM_COLLECTIONS,
  timers: ITEM_COLLECTIONS,
  setlistItems: [],
  playlists: [],
  styles: [],
};

export function affectsCollection(write: Write, collection: Collection): write is RecordWrite {
  if (write.type === 'request') {
    return false;
  }
  return (
    write.collection === collection ||
    (write.type === 'delete' && dependentCollections[write.collection].includes(collection))
  );
}

function refersToDeletedRecord(item: SetlistItem, deletion: DeleteWrite): boolean {
  return (
    item.refId === deletion.recordId && collectionsByItemKind[item.kind] === deletion.collection
  );
}

function cascadeDeletion(entities: Record<string, AnyRecord>, deletion: DeleteWrite): void {
  for (const record of Object.values(entities)) {
    const isInDeletedRoom =
      deletion.collection === 'rooms' && 'roomId' in record && record.roomId === deletion.recordId;
    if (isInDeletedRoom || ('refId' in record && refersToDeletedRecord(record, deletion))) {
      delete entities[record.id];
    } else if ('items' in record) {
      const items = record.items.filter(item => !refersToDeletedRecord(item, deletion));
      if (items.length < record.items.length) {
        entities[record.id] = { ...record, items };
      }
    }
  }
}

/** Returns `entities` after `writes`, each of which must satisfy `affectsCollection`. */
export function applyWrites<Name extends Collection>(
  collection: Name,
  entities: Entities<Name>,
  writes: RecordWrite[],
): Entities<Name> {
  if (writes.length === 0) {
    return entities;
  }
  const result: Record<string, AnyRecord> = { ...entities };
  for (const write of writes) {
    if (write.type === 'put') {
      result[write.recordId] = write.record;
    } else if (write.collection === collection) {
      delete result[write.recordId];
    } else {
      cascadeDeletion(result, write);
    }
  }
  // Only writes to `collection` add records, so every record has its type.
  return result as Entities<Name>;
}
