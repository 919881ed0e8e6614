import { listKeys } from '@versicle/core/objects';

/** The `KeyboardEvent.key` values of each shortcut. */
export const shortcutKeys = {
  forward: ['ArrowRight', 'ArrowDown', 'PageDown', ' '],
  back: ['ArrowLeft', 'ArrowUp', 'PageUp'],
  black: ['.'],
  clear: ['F2'],
  verse: ['V'],
  chorus: ['C'],
  bridge: ['B'],
  preChorus: ['P'],
  tag: ['T'],
  intro: ['I'],
  outro: ['O'],
  search: ['/'],
  help: ['?'],
};

export type ShortcutName = keyof typeof shortcutKeys;

export const shortcutNames = listKeys(shortcutKeys);

export function findShortcut(pressedKey: string): ShortcutName | undefined {
  return shortcutNames.find(name =>
    shortcutKeys[name].some(key => key.toUpperCase() === pressedKey.toUpperCase()),
  );
}
