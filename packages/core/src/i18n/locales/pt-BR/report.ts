import type english from '../en/report';

export default {} satisfies typeof english;
