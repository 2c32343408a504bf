import {useFormikContext} from 'formik';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {applyLabel, hasLabelValues} from '@domain/chemicals/chemicalForm';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {extractLabel} from '@redux/chemicals/dataSheets';

/**
 * Fills in the form from a data sheet. `outcome` is `{label}`, `{error}` or null.
 *
 * @param {(isExtracting: boolean) => void} onExtractingChange
 */
export function useLabelExtraction(onExtractingChange) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const {values, setValues} = useFormikContext();
  const [outcome, setOutcome] = useState(null);
  const requestRef = useRef(null);

  const stopExtraction = useCallback(() => {
    requestRef.current = null;
    onExtractingChange(false);
  }, [onExtractingChange]);
  useEffect(() => stopExtraction, [stopExtraction]);

  const confirmOverwrite = () =>
    requestConfirmation({
      title: t('chemicals.extraction.overwriteTitle'),
      message: t('chemicals.extraction.overwriteMessage'),
      confirmLabel: t('chemicals.extraction.overwrite'),
      cancelLabel: t('chemicals.extraction.keep'),
    });
  const startExtraction = async sdsKey => {
    const request = dispatch(extractLabel(sdsKey)).then(
      label => ({label}),
      error => ({error}),
    );
    requestRef.current = request;
    setOutcome(null);
    onExtractingChange(true);
    const {label, error} = await request;
    if (requestRef.current !== request) {
      return;
    }
    stopExtraction();
    if (error) {
      setOutcome({error});
    } else if (!hasLabelValues(values) || (await confirmOverwrite())) {
      setValues(currentValues => applyLabel(currentValues, label));
      setOutcome({label});
    }
  };
  return {outcome, startExtraction, stopExtraction};
}
