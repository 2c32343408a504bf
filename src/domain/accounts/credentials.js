import * as yup from 'yup';
import {requiredText} from '../validation';

const MIN_PASSWORD_LENGTH = 8;
const CODE_DIGIT_COUNT = 8;

/** Only the shape is checked, since yup's own rule refuses addresses with æ, ø or å. */
export const emailAddress = requiredText
  .lowercase()
  .matches(/^[^\s@]+@[^\s@]+$/, {
    message: 'errors.invalid_email',
    excludeEmptyString: true,
  });

export const newPassword = yup
  .string()
  .test(
    'length',
    'errors.password_too_short',
    (password = '') => [...password].length >= MIN_PASSWORD_LENGTH,
  );

/** The code of an invitation or a reset, with any separators. */
export const passwordCode = requiredText.test(
  'digits',
  'errors.incomplete_code',
  code => !code || code.replace(/\D/g, '').length === CODE_DIGIT_COUNT,
);
