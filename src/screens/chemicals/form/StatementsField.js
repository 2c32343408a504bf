import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {RowGroup} from '@components/cards/RowGroup';
import {FieldFrame, useFormField} from '@components/forms/FieldFrame';
import {SubmitButton} from '@components/forms/Form';
import {FormSheet} from '@components/forms/FormSheet';
import {TextField} from '@components/forms/TextField';
import {Stack} from '@components/layout/Stack';
import {statementFormSchema} from '@domain/chemicals/chemicalForm';
import {replaceStatement} from '@domain/chemicals/statements';
import {StatementRow} from '../StatementRow';

/** @param {{name: 'hStatements' | 'pStatements', exampleCode: string}} props */
export function StatementsField({name, exampleCode}) {
  const {t} = useTranslation();
  const field = useFormField(name);
  const [edited, setEdited] = useState(null);
  const addLabel = t(`chemicals.statements.add.${name}`);

  const saveText = ({text}) =>
    field.setValue(replaceStatement(field.value, edited.index, text));
  const removeStatement = () => {
    saveText({text: ''});
    setEdited(null);
  };
  return (
    <FieldFrame field={field} label={t(`chemicals.${name}`)}>
      <Stack gap="sm">
        {field.value.length > 0 && (
          <RowGroup>
            {field.value.map((text, index) => (
              <StatementRow
                key={text}
                statement={text}
                onPress={() => setEdited({index, text})}
              />
            ))}
          </RowGroup>
        )}
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={addLabel}
          onPress={() => setEdited({index: field.value.length, text: ''})}
        />
      </Stack>
      {edited && (
        <FormSheet
          title={edited.text ? t('chemicals.statements.edit') : addLabel}
          initialValues={{text: edited.text}}
          schema={statementFormSchema}
          onSubmit={saveText}
          onClosed={() => setEdited(null)}
          footer={
            <>
              <SubmitButton icon="check" label={t('common.done')} />
              {edited.text ? (
                <Button
                  variant="dangerText"
                  label={t('common.remove')}
                  onPress={removeStatement}
                />
              ) : null}
            </>
          }>
          <TextField
            autoFocus
            multiline
            name="text"
            label={t('chemicals.statements.text')}
            hint={t('chemicals.statements.hint', {code: exampleCode})}
          />
        </FormSheet>
      )}
    </FieldFrame>
  );
}
