import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Screen} from '@components/layout/Screen';
import {Row} from '@components/layout/Stack';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {getCheckSubject} from '@domain/checklists/run';
import {CHECKLIST_ROUTES} from '../routes';
import {TemplateList} from './TemplateList';

const STATUSES = ['active', 'archived'];

export function TemplatesScreen({navigation}) {
  const {t} = useTranslation();
  const [status, setStatus] = useState('active');
  return (
    <Screen
      title={t('checklists.templates.title')}
      tabs={
        <UnderlineTabs
          tabs={STATUSES.map(value => ({
            value,
            label: t(`checklists.templates.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
      footer={
        <Row wraps>
          <Button
            isFlexible
            variant="secondary"
            icon="bookshelf"
            label={t('checklists.library.short')}
            onPress={() => navigation.navigate(CHECKLIST_ROUTES.library)}
          />
          <Button
            isFlexible
            icon="plus"
            label={t('checklists.templates.create')}
            onPress={() => navigation.navigate(CHECKLIST_ROUTES.templateEditor)}
          />
        </Row>
      }>
      <TemplateList
        filters={{status}}
        getSectionTitle={template =>
          t(`checklists.subjects.${getCheckSubject(template)}`)
        }
        onSelect={({id}) =>
          navigation.navigate(CHECKLIST_ROUTES.template, {templateId: id})
        }
      />
    </Screen>
  );
}
