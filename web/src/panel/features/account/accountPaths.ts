/** The server puts `join` in invitations and `resetPassword` in mail. */
export const accountPaths = {
  signIn: '/app/sign-in',
  forgotPassword: '/app/forgot-password',
  resetPassword: '/app/reset-password',
  join: '/app/join',
  unsentChanges: '/app/settings/unsent-changes',
} as const;
