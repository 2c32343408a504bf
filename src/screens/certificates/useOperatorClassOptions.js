import {useTranslation} from 'react-i18next';
import {
  describeOperatorClass,
  OPERATOR_CLASSES,
} from '@domain/certificates/operatorClasses';

/** Returns the options of a `Select` for one operator class. */
export function useOperatorClassOptions() {
  const {t} = useTranslation();
  return OPERATOR_CLASSES.map(value => ({
    value,
    label: describeOperatorClass(t, value),
  }));
}
