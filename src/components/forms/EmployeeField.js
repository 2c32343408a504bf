import {EmployeeSelect} from '../inputs/EmployeeSelect';
import {SelectField} from './SelectField';

export function EmployeeField(props) {
  return <SelectField Control={EmployeeSelect} {...props} />;
}
