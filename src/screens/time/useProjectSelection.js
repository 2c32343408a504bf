import {useFormikContext} from 'formik';

/** Returns a function that sets the form's project and clears the job of the previous one. */
export function useProjectSelection() {
  const {values, setValues} = useFormikContext();
  return projectId => {
    if (projectId !== values.projectId) {
      setValues({...values, projectId, jobId: ''});
    }
  };
}
