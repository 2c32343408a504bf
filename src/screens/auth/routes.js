export const AUTH_ROUTES = {
  /** Params: `{email}`. */
  forgotPassword: 'ForgotPassword',
  /** Params: `{email, isRequested?}`. `isRequested` says that the user has just asked for a code. */
  passwordCode: 'PasswordCode',
  changePassword: 'ChangePassword',
};
