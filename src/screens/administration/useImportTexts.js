import {useTranslation} from 'react-i18next';
import {useFormat} from '@hooks/useFormat';
import {LANGUAGE_NAMES} from '@translations/i18n';

const BUNDLE_NAMES = {user: 'users', project: 'projects'};
const MAX_QUOTED_LENGTH = 60;

/** Returns functions that translate the fields and rows of an `ImportReport`. */
export function useImportTexts(entity) {
  const {t} = useTranslation();
  const {formatDate, formatError, formatNumber} = useFormat();
  const valueFormatters = {
    role: role => t(`roles.${role}`),
    status: status => t(`projects.statuses.${status}`),
    language: language => LANGUAGE_NAMES[language],
    active: isActive => t(isActive ? 'common.yes' : 'common.no'),
    birthDate: date => formatDate(date, 'medium'),
    contractHoursPerDay: formatNumber,
  };
  const getFieldLabel = field => t(`${BUNDLE_NAMES[entity]}.fields.${field}`);
  const formatValue = (field, value) =>
    value === null || value === ''
      ? '–'
      : (valueFormatters[field]?.(value) ?? value);

  const describeError = (error, values) => {
    if (!error.field) {
      return formatError(error);
    }
    const value = String(values[error.field] ?? '').slice(0, MAX_QUOTED_LENGTH);
    return t(value ? 'import.valueError' : 'import.fieldError', {
      field: getFieldLabel(error.field),
      value,
      message: formatError(error),
    });
  };
  return {
    getFieldLabel,
    listErrorTexts: ({errors = [], values}) =>
      errors.map(error => describeError(error, values)),
    listChangeTexts: ({previousValues = {}, values}) =>
      Object.entries(previousValues).map(
        ([field, previous]) =>
          `${getFieldLabel(field)}: ${formatValue(field, previous)} → ${formatValue(field, values[field])}`,
      ),
  };
}
