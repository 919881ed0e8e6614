import type english from '../en/panel';

export default {} satisfies typeof english;
