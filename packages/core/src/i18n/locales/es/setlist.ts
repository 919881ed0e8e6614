import type english from '../en/setlist';

export default {} satisfies typeof english;
