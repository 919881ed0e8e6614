import type english from '../en/pads';

export default {} satisfies typeof english;
