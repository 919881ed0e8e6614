import type english from '../en/songEditor';

export default {} satisfies typeof english;
