import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {RowGroup} from '@components/cards/RowGroup';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {SectionHeader} from '@components/layout/SectionHeader';
import {useToday} from '@hooks/useNow';
import {useBriefingQuery} from '@redux/sites/queries';
import {DeviationRow} from '@screens/deviations/DeviationRow';
import {MachineRow} from '@screens/machines/MachineRow';
import {AwaitingSignatureRow} from '@screens/safetyForms/SafetyFormRow';

const PAGE_SIZE = 10;

function Section({title, children: rows}) {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{rows.slice(0, visibleCount)}</RowGroup>
      {rows.length > visibleCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

export function BriefingSections({projectId}) {
  const {t} = useTranslation();
  const query = useBriefingQuery({projectId, today: useToday()});
  return (
    <QueryBoundary query={query}>
      {({forms, hazards, machines}) => (
        <>
          <Section title={t('sites.briefing.forms')}>
            {forms.map(form => (
              <AwaitingSignatureRow key={form.id} item={form} />
            ))}
          </Section>
          <Section title={t('sites.briefing.hazards')}>
            {hazards.map(hazard => (
              <DeviationRow key={hazard.id} deviation={hazard} />
            ))}
          </Section>
          <Section title={t('sites.briefing.machines')}>
            {machines.map(machine => (
              <MachineRow key={machine.id} machine={machine} />
            ))}
          </Section>
          {forms.length + hazards.length + machines.length === 0 && (
            <EmptyState
              icon="shield-check-outline"
              accent="checklists"
              title={t('sites.briefing.emptyTitle')}
              message={t('sites.briefing.emptyHint')}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
