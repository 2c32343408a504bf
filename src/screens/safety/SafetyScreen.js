import {useTranslation} from 'react-i18next';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';

const SECTIONS = ['deviations', 'checklists', 'sja', 'meetings'];

export function SafetyScreen({navigation, route}) {
  const {t} = useTranslation();
  const section = route.params?.section ?? 'deviations';
  return (
    <Screen
      title={t('safety.title')}
      tabs={
        <UnderlineTabs
          tabs={SECTIONS.map(value => ({
            value,
            label: t(`safety.sections.${value}`),
          }))}
          value={section}
          onChange={value => navigation.setParams({section: value})}
        />
      }
    />
  );
}
