import type english from '../en/share';

export default {} satisfies typeof english;
