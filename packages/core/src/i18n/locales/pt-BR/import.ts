import type english from '../en/import';

export default {} satisfies typeof english;
