import { StrictMode, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

/** Mounts `page` in the document's #root element. */
export function renderPage(page: ReactElement): void {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('element #root not found');
  }
  createRoot(container).render(<StrictMode>{page}</StrictMode>);
}
