import type { Canvas } from '@versicle/core/output';
import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { createTextMeasurer } from './fonts';

function observeSize(element: Element, listener: () => void): () => void {
  // Chromium 53 has no ResizeObserver. It only runs /display, where the output fills the window.
  if (typeof ResizeObserver === 'undefined') {
    window.addEventListener('resize', listener);
    return () => window.removeEventListener('resize', listener);
  }
  const observer = new ResizeObserver(listener);
  observer.observe(element);
  return () => observer.disconnect();
}

/** Measures the referenced element before paint, after a resize and after a font has loaded. */
export function useCanvas(): [RefObject<HTMLDivElement | null>, Canvas | null] {
  const elementRef = useRef<HTMLDivElement>(null);
  const [canvas, setCanvas] = useState<Canvas | null>(null);

  useLayoutEffect(() => {
    const element = elementRef.current;
    if (element === null) {
      return undefined;
    }
    const measureCanvas = (): void => {
      const { clientWidth: width, clientHeight: height } = element;
      const isVisible = width > 0 && height > 0;
      setCanvas(isVisible ? { width, height, measureText: createTextMeasurer() } : null);
    };
    // Safari does not fire loadingdone, so completion is read from the ready promise.
    const measureAfterFontLoad = (): void => void document.fonts.ready.then(measureCanvas);

    measureCanvas();
    measureAfterFontLoad();
    document.fonts.addEventListener('loading', measureAfterFontLoad);
    const stopObserving = observeSize(element, measureCanvas);
    return () => {
      document.fonts.removeEventListener('loading', measureAfterFontLoad);
      stopObserving();
    };
  }, []);

  return [elementRef, canvas];
}
