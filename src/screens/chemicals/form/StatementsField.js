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
  const [editedStatement, setEditedStatement] = useState(null);
  const addLabel = t(`chemicals.statements.add.${name}`);

  const saveText = ({text}) =>
    field.setValue(replaceStatement(field.value, editedStatement.index, text));
  const removeStatement = () => {
    saveText({text: ''});
    setEditedStatement(null);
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
                onPress={() => setEditedStatement({index, text})}
              />
            ))}
          </RowGroup>
        )}
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={addLabel}
          onPress={() =>
            setEditedStatement({index: field.value.length, text: ''})
          }
        />
      </Stack>
      {editedStatement && (
        <FormSheet
          title={
            editedStatement.text ? t('chemicals.statements.edit') : addLabel
          }
          initialValues={{text: editedStatement.text}}
          schema={statementFormSchema}
          onSubmit={saveText}
          onClosed={() => setEditedStatement(null)}
          footer={
            <>
              <SubmitButton icon="check" label={t('common.done')} />
              {editedStatement.text ? (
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
