import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {SectionHeader} from '@components/layout/SectionHeader';
import {AppText} from '@components/text/AppText';
import {LabelledText} from '@components/text/LabelledText';
import {hasList} from '@domain/safetyForms/form';
import {translateForm} from '@domain/safetyForms/phrases';
import {NumberedHeading} from '../NumberedHeading';
import {FindingCard} from './FindingCard';
import {FormActions} from './FormActions';
import {LockedBanner} from './LockedBanner';
import {StepCard} from './StepCard';
import {SummaryCard} from './SummaryCard';

function ListSection({title, emptyText, elements, renderElement}) {
  return (
    <>
      <SectionHeader title={title} />
      {elements.map(renderElement)}
      {elements.length === 0 && (
        <Card>
          <AppText color="muted">{emptyText}</AppText>
        </Card>
      )}
    </>
  );
}

function AgendaCard({item, number}) {
  return (
    <Card>
      <NumberedHeading number={number} title={item.topic} />
      {item.minutes ? <AppText selectable>{item.minutes}</AppText> : null}
    </Card>
  );
}

export function ContentView({form}) {
  const {t, i18n} = useTranslation();
  const {steps, findings, agenda} = translateForm(form, i18n.language);
  return (
    <>
      <SummaryCard form={form} />
      <LockedBanner form={form} />
      {hasList(form, 'steps') && (
        <ListSection
          title={t('safetyForms.steps')}
          emptyText={t('safetyForms.noSteps')}
          elements={steps}
          renderElement={(step, index) => (
            <StepCard key={index} step={step} number={index + 1} />
          )}
        />
      )}
      {hasList(form, 'findings') && (
        <ListSection
          title={t('safetyForms.findings')}
          emptyText={t('safetyForms.noFindings')}
          elements={findings}
          renderElement={(finding, index) => (
            <FindingCard
              key={finding.id}
              form={form}
              finding={finding}
              number={index + 1}
            />
          )}
        />
      )}
      {hasList(form, 'agenda') && (
        <ListSection
          title={t('safetyForms.agenda')}
          emptyText={t('safetyForms.noAgenda')}
          elements={agenda}
          renderElement={(item, index) => (
            <AgendaCard key={index} item={item} number={index + 1} />
          )}
        />
      )}
      {form.notes ? (
        <Card>
          <LabelledText label={t('safetyForms.notes')} value={form.notes} />
        </Card>
      ) : null}
      <FormActions form={form} />
    </>
  );
}
