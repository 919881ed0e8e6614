import { ProtobufMessage } from './protobufMessage';

/** The archive entry that lists the items of a ProPresenter 7 playlist. */
export const PLAYLIST_INDEX_NAME = 'data';

// Field numbers, one object per message type.
const DOCUMENT = { rootPlaylist: 3 };
const PLAYLIST = { children: 12, items: 13 };
const LIST = { elements: 1 };
const ITEM = { presentation: 4 };
const PRESENTATION = { url: 1 };
const FILE_URL = { absolute: 1, relative: 4 };
const RELATIVE_URL = { path: 2 };

function readItemPath(item: ProtobufMessage): string {
  const url = item.getMessage(ITEM.presentation).getMessage(PRESENTATION.url);
  return (
    url.getMessage(FILE_URL.relative).getString(RELATIVE_URL.path) ||
    decodeURIComponent(url.getString(FILE_URL.absolute))
  );
}

/** Returns the paths of a playlist's presentations in service order. */
export function listPlaylistPaths(indexBytes: Uint8Array): string[] {
  return new ProtobufMessage(indexBytes)
    .getMessage(DOCUMENT.rootPlaylist)
    .getMessage(PLAYLIST.children)
    .getMessages(LIST.elements)
    .flatMap(playlist => playlist.getMessage(PLAYLIST.items).getMessages(LIST.elements))
    .map(readItemPath);
}
