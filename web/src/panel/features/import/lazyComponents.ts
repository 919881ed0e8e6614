import { lazy, type ComponentType } from 'react';
import type { DropTargetProps } from './DropTarget';
import { ImportUnavailablePage } from './ImportUnavailablePage';

interface ImportComponents {
  DropTarget: ComponentType<DropTargetProps>;
  ImportPage: ComponentType;
  ImportPreviewPage: ComponentType;
}

const fallbackComponents: ImportComponents = {
  DropTarget: () => null,
  ImportPage: ImportUnavailablePage,
  ImportPreviewPage: ImportUnavailablePage,
};

// The first render does not wait for the parsers and their encoding tables. The request starts
// now, not on first use, so that import works after the connection drops.
const components: Promise<ImportComponents> = import('./importChunk').catch(
  () => fallbackComponents,
);

export const DropTarget = lazy(async () => ({ default: (await components).DropTarget }));
export const ImportPage = lazy(async () => ({ default: (await components).ImportPage }));
export const ImportPreviewPage = lazy(async () => ({
  default: (await components).ImportPreviewPage,
}));
