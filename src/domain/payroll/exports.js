/** @typedef {import('@api/types').Schemas['PayrollExport']} PayrollExport */
/** @typedef {import('@api/types').Schemas['PayrollSummary']} PayrollSummary */
/** @typedef {{from: string, to: string, format: string, scope: 'all' | 'unexported'}} Selection */

const WAGE_FORMATS = ['tripletex', 'poweroffice', 'visma'];

export const PAYROLL_FORMATS = ['standard', 'excel', ...WAGE_FORMATS];

/** Reports whether `format` has a line per wage type. The other formats hold only worked hours. */
export function hasWageTypes({format}) {
  return WAGE_FORMATS.includes(format);
}

/** The scope `unexported` leaves out the content of comparable exports only. */
export function areComparable(first, second) {
  return hasWageTypes(first) === hasWageTypes(second);
}

/**
 * Reports whether the file leaves out what an earlier export of the same dates contained.
 *
 * @param {Selection} selection
 * @param {PayrollSummary} summary
 */
export function isDifferenceFile(selection, {overlappingExports}) {
  return (
    selection.scope === 'unexported' &&
    overlappingExports.some(earlier => areComparable(earlier, selection))
  );
}

/**
 * Reports whether the file can contain hours that are in an earlier export.
 *
 * @param {Selection} selection
 * @param {PayrollSummary} summary
 */
export function repeatsEarlierExport(selection, {overlappingExports}) {
  return overlappingExports.some(
    earlier => selection.scope === 'all' || !areComparable(earlier, selection),
  );
}

/**
 * Reports whether the file of `later` left out the content of `earlier`.
 *
 * @param {PayrollExport} later
 * @param {PayrollExport} earlier
 */
export function dependsOnExport(later, earlier) {
  return (
    later.scope === 'unexported' &&
    later.dataVersion >= earlier.version &&
    later.from <= earlier.to &&
    earlier.from <= later.to &&
    areComparable(later, earlier)
  );
}

/** `dataVersion` distinguishes the difference files of one period. */
export function getExportFileName({from, to, format, scope, dataVersion}) {
  const suffix = scope === 'unexported' ? `_changes-${dataVersion}` : '';
  return `payroll_${from}_${to}_${format}${suffix}.csv`;
}
