import {useSelector} from 'react-redux';
import {hasRole} from '@domain/roles';
import {useRecord} from '@redux/records';
import {selectUser} from '@redux/sessionSlice';

/** @returns {import('@api/types').Schemas['User']} */
export function useCurrentUser() {
  return useSelector(selectUser);
}

export function useHasRole(minimumRole) {
  return hasRole(useCurrentUser(), minimumRole);
}

/** @returns {import('@api/types').Schemas['Company'] | undefined} */
export function useCompany() {
  return useRecord('company', useCurrentUser().companyId);
}
