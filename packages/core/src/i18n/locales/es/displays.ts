import type english from '../en/displays';

export default {} satisfies typeof english;
