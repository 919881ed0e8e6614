import type { Credentials } from '../harness/apiClient';

/** The login that `npm run seed` and the end-to-end tests create. */
export const demoAccount: Credentials = { email: 'demo@example.com', password: 'sunday-morning' };
