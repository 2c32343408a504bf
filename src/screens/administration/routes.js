export const ADMINISTRATION_ROUTES = {
  company: 'Company',
  users: 'Users',
  /** Params: `{userId}`. */
  user: 'User',
  /** Params: `{userId?}`. */
  userForm: 'UserForm',
  /** Params: `{entity: 'user' | 'project'}`. */
  import: 'Import',
};
