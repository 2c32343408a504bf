import {joinTexts} from '../text';
import {parseStatement} from './statements';

/**
 * Returns the plain explanation of an H or EUH statement, or the empty string if its code has none.
 * An unknown combination is explained code by code, and an unknown suffix is ignored.
 *
 * @param {import('i18next').TFunction} t
 */
export function explainStatement(t, statement) {
  const codes = parseStatement(statement).codes.sort();
  const findText = code => t(`hazardCodes.${code}`, {defaultValue: ''});
  const explainCode = code =>
    findText(code) || findText(code.replace(/\D+$/, ''));
  return (
    (codes.length > 1 && findText(codes.join('+'))) ||
    joinTexts(codes.map(explainCode), ' ')
  );
}
