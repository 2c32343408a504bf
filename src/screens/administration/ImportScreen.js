import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {Screen} from '@components/layout/Screen';
import {useFormat} from '@hooks/useFormat';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import {commitImport, previewImport} from '@redux/administration/imports';
import {ImportGuide} from './ImportGuide';
import {ImportPreview} from './ImportPreview';
import {useImportTexts} from './useImportTexts';

function countWrittenRows({rows}) {
  return rows.filter(row => ['created', 'updated'].includes(row.outcome))
    .length;
}

export function ImportScreen({navigation, route}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const {pickers} = useServices();
  const {formatError} = useFormat();
  const {entity} = route.params;
  const {getFieldLabel} = useImportTexts(entity);
  const [{file, report, error}, setPreview] = useState({});

  const chooseFile = async () => {
    const pickedFile = await pickers.chooseDocument('spreadsheet');
    if (!pickedFile) {
      return;
    }
    try {
      setPreview({
        file: pickedFile,
        report: await dispatch(previewImport(entity, pickedFile)),
      });
    } catch ({code, field}) {
      setPreview({
        error: {code, values: {column: field && getFieldLabel(field)}},
      });
    }
  };
  const importFile = async () => {
    const result = await dispatch(commitImport(entity, file));
    showToast(t('import.imported', {count: countWrittenRows(result)}));
    navigation.goBack();
  };
  const count = report ? countWrittenRows(report) : 0;
  return (
    <Screen
      title={t(`import.titles.${entity}`)}
      footer={
        <>
          {error && (
            <Banner role="alert" tone="danger" message={formatError(error)} />
          )}
          {count > 0 && (
            <Button
              icon="check"
              label={t('import.commit', {count})}
              onPress={importFile}
            />
          )}
          <Button
            variant={count > 0 ? 'text' : 'primary'}
            icon="file-table-outline"
            label={t(
              report || error ? 'import.chooseAnother' : 'import.chooseFile',
            )}
            onPress={chooseFile}
          />
        </>
      }>
      {report ? (
        <ImportPreview entity={entity} fileName={file.name} report={report} />
      ) : (
        <ImportGuide entity={entity} />
      )}
    </Screen>
  );
}
