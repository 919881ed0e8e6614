import type english from '../en/live';

export default {} satisfies typeof english;
