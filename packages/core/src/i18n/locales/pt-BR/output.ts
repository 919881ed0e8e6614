import type english from '../en/output';

export default {} satisfies typeof english;
