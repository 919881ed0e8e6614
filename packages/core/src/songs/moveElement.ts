/** Returns a copy of `elements` in which the element at `fromIndex` is at `toIndex`, clamped. */
export function moveElement<Element>(
  elements: readonly Element[],
  fromIndex: number,
  toIndex: number,
): Element[] {
  const result = [...elements];
  result.splice(Math.max(toIndex, 0), 0, ...result.splice(fromIndex, 1));
  return result;
}
