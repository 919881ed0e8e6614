import type english from '../en/account';

export default {} satisfies typeof english;
