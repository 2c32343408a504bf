/** In ascending order. Each role includes the ones before it. */
export const ROLES = ['worker', 'supervisor', 'admin'];

/**
 * @param {{role: string}} user
 * @param {'worker' | 'supervisor' | 'admin'} minimumRole
 */
export function hasRole(user, minimumRole) {
  return ROLES.indexOf(user.role) >= ROLES.indexOf(minimumRole);
}
