import type english from '../en/captions';

export default {} satisfies typeof english;
