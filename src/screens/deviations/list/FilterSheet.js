import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/bottomSheets/BottomSheet';
import {Button} from '@components/buttons/Button';
import {ChoiceGroup} from '@components/inputs/ChoiceGroup';
import {Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {DEVIATION_TYPES} from '@domain/deviations/deviation';
import {ProjectFilter} from '@screens/projects/ProjectFilter';
import {FILTER_SCOPES} from './filter';

function FilterChoice({label, values, getLabel, ...groupProps}) {
  const {t} = useTranslation();
  return (
    <Stack gap="xs">
      <AppText variant="label">{label}</AppText>
      <ChoiceGroup
        label={label}
        options={[
          {value: '', label: t('common.all')},
          ...values.map(value => ({value, label: getLabel(value)})),
        ]}
        {...groupProps}
      />
    </Stack>
  );
}

export function FilterSheet({isVisible, filter, onChange, onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('deviations.filter')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <FilterChoice
        label={t('deviations.scope')}
        values={FILTER_SCOPES}
        getLabel={scope => t(`deviations.scopes.${scope}`)}
        value={filter.scope}
        onChange={scope => onChange({...filter, scope})}
      />
      <FilterChoice
        label={t('deviations.type')}
        values={DEVIATION_TYPES}
        getLabel={type => t(`deviations.types.${type}`)}
        value={filter.type}
        onChange={type => onChange({...filter, type})}
      />
      <Stack gap="xs">
        <AppText variant="label">{t('common.project')}</AppText>
        <ProjectFilter
          value={filter.projectId}
          onChange={projectId => onChange({...filter, projectId})}
        />
      </Stack>
    </BottomSheet>
  );
}
