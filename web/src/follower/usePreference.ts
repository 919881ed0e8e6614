import { useState } from 'react';

function readValue(key: string): string | null {
  try {
    return localStorage.getItem(key);
  } catch {
    // Access throws when the browser blocks site data.
    return null;
  }
}

/** Keeps a follower's setting in localStorage, or for this visit only if storage is blocked. */
export function usePreference(name: string): [string | null, (value: string) => void] {
  const key = `versicle.follower.${name}`;
  const [value, setValue] = useState(() => readValue(key));

  function saveValue(nextValue: string): void {
    setValue(nextValue);
    try {
      localStorage.setItem(key, nextValue);
    } catch (error) {
      console.warn(`failed to persist ${key}`, error);
    }
  }

  return [value, saveValue];
}
