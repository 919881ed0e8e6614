import type english from '../en/welcome';

export default {} satisfies typeof english;
