import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {useHasRole} from '@hooks/useCurrentUser';
import {ChecklistsSection} from '@screens/checklists/ChecklistsSection';
import {DeviationsSection} from '@screens/deviations/list/DeviationsSection';
import {DEVIATION_ROUTES} from '@screens/deviations/routes';
import {SafetyFormsSection} from '@screens/safetyForms/SafetyFormsSection';

const SECTIONS = ['deviations', 'checklists', 'sja', 'meetings'];

export function SafetyScreen({navigation, route}) {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const section = route.params?.section ?? 'deviations';
  return (
    <Screen
      title={t('safety.title')}
      actions={
        isSupervisor && (
          <Button
            variant="text"
            icon="chart-bar"
            label={t('safety.overview')}
            onPress={() => navigation.navigate(DEVIATION_ROUTES.overview)}
          />
        )
      }
      tabs={
        <UnderlineTabs
          tabs={SECTIONS.map(value => ({
            value,
            label: t(`safety.sections.${value}`),
          }))}
          value={section}
          onChange={value => navigation.setParams({section: value})}
        />
      }>
      {section === 'deviations' && <DeviationsSection />}
      {section === 'checklists' && <ChecklistsSection />}
      {section === 'sja' && <SafetyFormsSection section="sja" />}
      {section === 'meetings' && <SafetyFormsSection section="meetings" />}
    </Screen>
  );
}
