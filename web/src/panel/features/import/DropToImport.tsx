import { Suspense, useEffect, useState, type ReactElement } from 'react';
import { DropTarget } from './lazyComponents';

function hasFiles({ dataTransfer }: DragEvent): boolean {
  return dataTransfer?.types.includes('Files') ?? false;
}

/** Covers the window with a drop target while files are dragged. Dragged text is not affected. */
export function DropToImport(): ReactElement {
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    function showTarget(event: DragEvent): void {
      if (hasFiles(event)) {
        setIsDragging(true);
      }
    }
    // Until the target has loaded, a dropped file would replace the panel.
    function preventFileNavigation(event: DragEvent): void {
      if (hasFiles(event)) {
        event.preventDefault();
      }
    }
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('dragenter', showTarget, { signal });
    window.addEventListener('dragover', preventFileNavigation, { signal });
    window.addEventListener('drop', preventFileNavigation, { signal });
    return () => controller.abort();
  }, []);

  return (
    <Suspense>
      <DropTarget isVisible={isDragging} onHide={() => setIsDragging(false)} />
    </Suspense>
  );
}
