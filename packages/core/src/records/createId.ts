import { v4 as createUuid } from 'uuid';

/** Returns a random UUID, for record ids, command ids and idempotency keys. */
export function createId(): string {
  return createUuid();
}
