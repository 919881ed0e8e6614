// Everything that depends on the song parsers. Only lazyComponents.ts may import this module.
export { DropTarget } from './DropTarget';
export { ImportPage } from './ImportPage';
export { ImportPreviewPage } from './ImportPreviewPage';
