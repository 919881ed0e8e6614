import type english from '../en/translation';

export default {} satisfies typeof english;
