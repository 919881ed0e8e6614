import type english from '../en/rooms';

export default {} satisfies typeof english;
