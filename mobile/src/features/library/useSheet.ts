export { useSheet } from '../../ui';
