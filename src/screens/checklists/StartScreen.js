import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Screen} from '@components/layout/Screen';
import {getTabDestination, TAB_ROUTES} from '@navigation/routes';
import {DraftRows} from './DraftRows';
import {CHECKLIST_ROUTES} from './routes';
import {TemplateList} from './templates/TemplateList';

export function StartScreen({navigation, route}) {
  const {t} = useTranslation();
  const startRun = template =>
    navigation.replace(CHECKLIST_ROUTES.form, {
      templateId: template.id,
      projectId: route.params?.projectId,
    });
  return (
    <Screen
      title={t('checklists.start')}
      footer={
        <Button
          variant="text"
          icon="excavator"
          label={t('checklists.checkMachine')}
          onPress={() =>
            navigation.navigate(...getTabDestination(TAB_ROUTES.machines))
          }
        />
      }>
      <TemplateList
        filters={{status: 'active', kind: 'checklist'}}
        header={<DraftRows />}
        getSectionTitle={() => t('checklists.chooseTemplate')}
        onSelect={startRun}
      />
    </Screen>
  );
}
