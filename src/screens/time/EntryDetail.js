import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {ReviewStatusBadge} from '@components/feedback/ReviewStatusBadge';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Figure} from '@components/text/Figure';
import {LabelledText} from '@components/text/LabelledText';
import {getMinutesUntil} from '@domain/time/clock';
import {formatTimeRange, getEntryDate} from '@domain/time/entries';
import {hasOvertime} from '@domain/time/overtime';
import {useFormat} from '@hooks/useFormat';
import {useNow} from '@hooks/useNow';
import {useRecord} from '@redux/records';
import {capitalizeText, formatDuration} from '@translations/formatters';
import {EntryHistoryButton} from './EntryHistoryButton';
import {FlagsBanner} from './FlagsBanner';
import {OvertimeCalculation} from './OvertimeCalculation';
import {useColleagueName, useEntryTitle} from './timeEntryPresenter';
import {useTimesheet} from './useTimesheet';

function EntryCard({entry}) {
  const {t} = useTranslation();
  const now = useNow();
  const title = useEntryTitle(entry);
  const job = useRecord('job', entry.jobId);
  return (
    <Card>
      <ListRow
        isFlush
        title={title}
        subtitle={formatTimeRange(entry)}
        badges={<ReviewStatusBadge record={entry} />}
      />
      <Row wraps>
        <Figure
          label={t(`time.kinds.${entry.kind}`)}
          value={formatDuration(getMinutesUntil(entry, now))}
        />
        <Figure
          label={t('time.overtime')}
          value={formatDuration(entry.overtimeMin)}
        />
        <Figure
          label={t('time.break')}
          value={formatDuration(entry.breakMin)}
        />
      </Row>
      <LabelledText label={t('time.job')} value={job?.title} />
      <LabelledText label={t('time.note')} value={entry.note} />
    </Card>
  );
}

/** A read-only entry under a `notice`, with the overtime and flags of its day. */
export function EntryDetail({entry, notice, footer}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const colleagueName = useColleagueName(entry.userId);
  const date = getEntryDate(entry);
  const query = useTimesheet(entry.userId, {firstDate: date, lastDate: date});
  const {user, entries = [], days: [day] = [], flags = []} = query.data ?? {};
  return (
    <Screen
      overline={colleagueName}
      title={capitalizeText(formatDate(date, 'weekdayDayMonth'))}
      footer={footer}>
      <ScrollBody>
        {notice}
        <EntryCard entry={entries.find(({id}) => id === entry.id) ?? entry} />
        <FlagsBanner flags={flags} />
        {day && hasOvertime(user, day) && (
          <Card>
            <AppText role="heading" variant="heading">
              {t('overtime.title')}
            </AppText>
            <OvertimeCalculation user={user} day={day} />
          </Card>
        )}
        <EntryHistoryButton entry={entry} />
      </ScrollBody>
    </Screen>
  );
}
