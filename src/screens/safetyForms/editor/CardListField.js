import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@components/buttons/Button';
import {IconButton} from '@components/buttons/IconButton';
import {Card} from '@components/cards/Card';
import {FieldFrame, useFormField} from '@components/forms/FieldFrame';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {ScrollAnchor} from './ScrollAnchor';
import {useRemoveElement} from './useRemoveElement';

/**
 * Edits the list at `name` as one removable card for each element.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {string} props.label
 * @param {string} props.addLabel
 * @param {string} props.removeTitle The question before an element is removed.
 * @param {(number: number) => string} props.getCardTitle
 * @param {() => object} props.createElement
 * @param {(elementName: string) => import('react').ReactNode} props.renderFields
 */
export function CardListField({
  name,
  label,
  addLabel,
  removeTitle,
  getCardTitle,
  createElement,
  renderFields,
}) {
  const {t} = useTranslation();
  const field = useFormField(name);
  const removeElement = useRemoveElement(field, removeTitle);
  const [addedIndex, setAddedIndex] = useState(null);
  const addElement = () => {
    setAddedIndex(field.value.length);
    field.setValue([...field.value, createElement()]);
  };
  return (
    <FieldFrame field={field} label={label}>
      <Stack>
        {field.value.map((element, index) => (
          <ScrollAnchor
            key={element.id ?? index}
            isActive={index === addedIndex}>
            <Card>
              <Row style={styles.header}>
                <AppText role="heading" variant="heading" isFlexible>
                  {getCardTitle(index + 1)}
                </AppText>
                <IconButton
                  icon="trash-can-outline"
                  size={22}
                  color="muted"
                  label={`${t('common.remove')}: ${getCardTitle(index + 1)}`}
                  onPress={() => removeElement(index)}
                />
              </Row>
              {renderFields(`${name}.${index}`)}
            </Card>
          </ScrollAnchor>
        ))}
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={addLabel}
          onPress={addElement}
        />
      </Stack>
    </FieldFrame>
  );
}

// The button's touch target extends into the padding of the card.
const styles = StyleSheet.create({
  header: {marginRight: -10, marginVertical: -10},
});
