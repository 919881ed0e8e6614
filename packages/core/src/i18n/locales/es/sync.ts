import type english from '../en/sync';

export default {} satisfies typeof english;
