export { MenuSheet } from '../../ui';
