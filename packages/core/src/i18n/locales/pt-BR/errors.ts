import type english from '../en/errors';

export default {} satisfies typeof english;
