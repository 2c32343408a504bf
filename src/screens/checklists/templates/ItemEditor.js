import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '@components/buttons/IconButton';
import {Touchable} from '@components/buttons/Touchable';
import {Card} from '@components/cards/Card';
import {useFormField} from '@components/forms/FieldFrame';
import {TextField} from '@components/forms/TextField';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {useStyles} from '@providers/ThemeProvider';

function CriticalToggle({name, label}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {value: isCritical, setValue} = useFormField(name);
  const color = isCritical ? 'warning' : 'muted';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isCritical}
      onPress={() => setValue(!isCritical)}
      style={styles.toggle}>
      <Icon
        name={isCritical ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={color}
      />
      <AppText variant="option" color={color}>
        {t('checklists.critical')}
      </AppText>
    </Touchable>
  );
}

/** @param {{index: number, isLast: boolean, autoFocus: boolean, onMove: (toIndex: number) => void, onRemove: () => void}} props */
export function ItemEditor({index, isLast, autoFocus, onMove, onRemove}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const number = index + 1;
  return (
    <Card style={styles.card}>
      <TextField
        multiline
        autoFocus={autoFocus}
        name={`items.${index}.text`}
        label={t('checklists.templates.item', {number})}
        placeholder={t('checklists.templates.itemPlaceholder')}
      />
      <Row wraps gap="none">
        <CriticalToggle
          name={`items.${index}.isCritical`}
          label={t('checklists.templates.itemCritical', {number})}
        />
        <IconButton
          icon="arrow-up"
          color={index === 0 ? 'outline' : 'link'}
          label={t('checklists.templates.moveUp', {number})}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          color={isLast ? 'outline' : 'link'}
          label={t('checklists.templates.moveDown', {number})}
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('checklists.templates.removeItem', {number})}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

const createStyles = ({sizes, spacing}) =>
  StyleSheet.create({
    card: {gap: spacing.xs, paddingBottom: spacing.xs},
    toggle: {
      alignItems: 'center',
      flexDirection: 'row',
      flexGrow: 1,
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
    },
  });
