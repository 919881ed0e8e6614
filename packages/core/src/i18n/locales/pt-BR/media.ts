import type english from '../en/media';

export default {} satisfies typeof english;
