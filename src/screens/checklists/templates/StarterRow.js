import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {ListRow} from '@components/cards/ListRow';
import {OptionRow} from '@components/inputs/OptionRow';
import {Row, Stack} from '@components/layout/Stack';
import {Icon} from '@components/text/Icon';
import {useTheme} from '@providers/ThemeProvider';
import {ChecklistIcon} from '../ChecklistIcon';
import {useStarterText} from '../useStarterText';

export function StarterRow({
  starter,
  isAdded,
  isSelected,
  onToggle,
  onPreview,
}) {
  const {t} = useTranslation();
  const translateText = useStarterText();
  const name = translateText(starter.name);
  const icon = !useTheme().isNarrow && (
    <ChecklistIcon kind={starter.kind} name={starter.name} />
  );
  return (
    <Row gap="xs">
      <Stack isFlexible>
        {isAdded ? (
          <ListRow
            leading={icon}
            title={name}
            subtitle={t('checklists.library.added')}
            trailing={<Icon name="check" size={26} color="success" />}
          />
        ) : (
          <OptionRow
            role="checkbox"
            leading={icon}
            title={name}
            subtitle={t('checklists.itemCount', {count: starter.items.length})}
            isSelected={isSelected}
            onPress={onToggle}
          />
        )}
      </Stack>
      <IconButton
        icon="eye-outline"
        color="link"
        label={t('checklists.library.preview', {name})}
        onPress={onPreview}
      />
    </Row>
  );
}
