import {move, useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {FieldFrame, useFormField} from '@components/forms/FieldFrame';
import {SectionHeader} from '@components/layout/SectionHeader';
import {Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {getCheckSubject} from '@domain/checklists/run';
import {createItem} from '@domain/checklists/template';
import {isBlank} from '@domain/text';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {ItemEditor} from './ItemEditor';

export function ItemListField() {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const subject = getCheckSubject(useFormikContext().values);
  const field = useFormField('items');
  const [addedItemId, setAddedItemId] = useState(null);
  const items = field.value;

  const addItem = () => {
    const item = createItem();
    setAddedItemId(item.id);
    field.setValue([...items, item]);
  };
  const removeItem = async item => {
    const isConfirmed =
      isBlank(item.text) ||
      (await requestConfirmation({
        title: t('checklists.templates.removeItemTitle'),
        message: item.text,
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      field.setValue(items.filter(({id}) => id !== item.id));
    }
  };
  return (
    <>
      <Stack gap="xs">
        <SectionHeader title={t('checklists.items')} />
        <AppText variant="caption" color="muted">
          {t(`checklists.templates.criticalHints.${subject}`)}
        </AppText>
      </Stack>
      {items.map((item, index) => (
        <ItemEditor
          key={item.id}
          index={index}
          isLast={index === items.length - 1}
          autoFocus={item.id === addedItemId}
          onMove={toIndex => field.setValue(move(items, index, toIndex))}
          onRemove={() => removeItem(item)}
        />
      ))}
      <FieldFrame field={field}>
        <Button
          variant="secondary"
          icon="plus"
          label={t('checklists.templates.addItem')}
          onPress={addItem}
        />
      </FieldFrame>
    </>
  );
}
