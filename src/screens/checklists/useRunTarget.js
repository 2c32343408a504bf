import {getProjectLabel} from '@domain/projects';
import {useRecord} from '@redux/records';

/** Returns the name of the run's machine, or else its project, or the empty string. */
export function useRunTarget({machineId, projectId}) {
  const machine = useRecord('machine', machineId);
  const project = useRecord('project', projectId);
  return machine?.name ?? getProjectLabel(project);
}
