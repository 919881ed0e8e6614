/** A typed `Object.keys`. It is sound only if `table` has no key that its type omits, as in a literal. */
export function listKeys<Key extends string>(table: Partial<Record<Key, unknown>>): Key[] {
  return Object.keys(table) as Key[];
}
