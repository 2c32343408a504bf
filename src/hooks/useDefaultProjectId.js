import {useRecentProjectsQuery} from '@redux/time/queries';

/**
 * Returns the project that a new form starts with: the active one last worked on,
 * the empty string if there is none, or undefined while loading.
 */
export function useDefaultProjectId() {
  const {data, isLoading} = useRecentProjectsQuery();
  return isLoading ? undefined : (data?.[0]?.project.id ?? '');
}
