import type { Canvas } from '@versicle/core/output';
import { useState } from 'react';
import type { LayoutChangeEvent, ViewProps } from 'react-native';
import { estimateTextWidth } from './fonts';

const canvasStyle = { flex: 1, overflow: 'hidden' } as const;

/** Returns the props of a view that fills its parent, and its size after the first layout. */
export function useCanvas(): [Pick<ViewProps, 'style' | 'onLayout'>, Canvas | null] {
  const [canvas, setCanvas] = useState<Canvas | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    setCanvas(width > 0 && height > 0 ? { width, height, measureText: estimateTextWidth } : null);
  }

  return [{ style: canvasStyle, onLayout: handleLayout }, canvas];
}
