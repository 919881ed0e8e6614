import type { AppLifecycle, Connectivity, Unsubscribe } from '@versicle/core/platform';

function addListeners(target: EventTarget, types: string[], listener: () => void): Unsubscribe {
  types.forEach(type => target.addEventListener(type, listener));
  return () => types.forEach(type => target.removeEventListener(type, listener));
}

export const connectivity: Connectivity = {
  onChange: listener =>
    addListeners(window, ['online', 'offline'], () => listener(navigator.onLine)),
};

export const appLifecycle: AppLifecycle = {
  onChange: listener =>
    addListeners(document, ['visibilitychange'], () => listener(!document.hidden)),
};
