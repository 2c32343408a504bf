import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/buttons/Button';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {Skeleton} from '@components/feedback/Skeleton';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {
  chemicalFormSchema,
  toChemicalFormValues,
} from '@domain/chemicals/chemicalForm';
import {useDeleteRecord} from '@hooks/useDeleteRecord';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {saveRecord} from '@redux/records';
import {createId} from '@utils/ids';
import {DataSheetField} from './DataSheetField';
import {LabelFields} from './LabelFields';

/** Other props go to `FormScreen`. */
function ChemicalForm({chemical, children, ...props}) {
  const {t} = useTranslation();
  const saveAndGoBack = useSaveAndGoBack();
  const [isExtracting, setIsExtracting] = useState(false);
  const saveValues = ({fileName, ...record}) =>
    saveAndGoBack(saveRecord('chemical', record), t('chemicals.saved'));
  return (
    <FormScreen
      initialValues={toChemicalFormValues(chemical)}
      schema={chemicalFormSchema}
      onSubmit={saveValues}
      footer={
        <SubmitButton
          icon="check"
          label={t('common.save')}
          disabled={isExtracting}
        />
      }
      {...props}>
      <DataSheetField
        isExtracting={isExtracting}
        onExtractingChange={setIsExtracting}
      />
      {isExtracting ? (
        <View style={styles.skeleton}>
          <Skeleton />
        </View>
      ) : (
        <>
          <LabelFields />
          {children}
        </>
      )}
    </FormScreen>
  );
}

export function ChemicalFormScreen({route}) {
  const {t} = useTranslation();
  const [id] = useState(createId);
  const confirmDelete = useDeleteRecord(
    'chemical',
    t('chemicals.deleteTitle'),
    2,
  );
  const chemicalId = route.params?.chemicalId;
  if (!chemicalId) {
    return (
      <ChemicalForm
        title={t('chemicals.new')}
        draftKey="chemical/new"
        chemical={{id}}
      />
    );
  }
  const title = t('chemicals.edit');
  return (
    <RecordBoundary entity="chemical" id={chemicalId} title={title}>
      {chemical => (
        <ChemicalForm
          title={title}
          draftKey={`chemical/${chemicalId}`}
          chemical={chemical}>
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            label={t('chemicals.delete')}
            onPress={() => confirmDelete(chemical)}
          />
        </ChemicalForm>
      )}
    </RecordBoundary>
  );
}

// The skeleton includes the padding of a screen, which the form already has.
const styles = StyleSheet.create({skeleton: {margin: -16}});
