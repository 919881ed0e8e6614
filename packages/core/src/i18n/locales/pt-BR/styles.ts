import type english from '../en/styles';

export default {} satisfies typeof english;
