import type english from '../en/playlists';

export default {} satisfies typeof english;
