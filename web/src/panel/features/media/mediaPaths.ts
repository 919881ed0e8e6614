import { paths } from '../../paths';

export const mediaLibraryPath = `${paths.library}/media`;
export const timerLibraryPath = `${paths.library}/timers`;

const editorPathsByKind = {
  media: mediaLibraryPath,
  text: `${paths.library}/text`,
  timer: timerLibraryPath,
};

export function getEditorPath(kind: keyof typeof editorPathsByKind, id = 'new'): string {
  return `${editorPathsByKind[kind]}/${id}`;
}
