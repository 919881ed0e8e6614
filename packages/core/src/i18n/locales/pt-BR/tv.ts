import type english from '../en/tv';

export default {} satisfies typeof english;
