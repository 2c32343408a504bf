import {useTranslation} from 'react-i18next';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Screen} from '@components/layout/Screen';
import {Columns, Row} from '@components/layout/Stack';
import {VirtualList} from '@components/lists/VirtualList';
import {LabelledText} from '@components/text/LabelledText';
import {listPeopleByStatus} from '@domain/sites/rollCall';
import {useFormat} from '@hooks/useFormat';
import {useRecord} from '@redux/records';
import {buildRollCallReport} from '@reports/sites/rollCallReport';
import {capitalizeText} from '@translations/formatters';
import {RollCallRow} from './RollCallRow';
import {RollCallSummary} from './RollCallSummary';

function RollCallResult({rollCall}) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  const site = useRecord('site', rollCall.siteId);
  const supervisor = useRecord('user', rollCall.userId);
  const header = (
    <RollCallSummary rollCall={rollCall}>
      <Columns>
        <LabelledText
          label={t('sites.rollCall.started')}
          value={capitalizeText(formatRelativeDateTime(rollCall.startedAt))}
        />
        <LabelledText
          label={t('sites.rollCall.ledBy')}
          value={supervisor?.name}
        />
      </Columns>
      <LabelledText label={t('sites.rollCall.note')} value={rollCall.note} />
      {rollCall.syncState !== 'synced' && (
        <Row>
          <SyncStateBadge record={rollCall} />
        </Row>
      )}
    </RollCallSummary>
  );
  return (
    <Screen
      overline={site?.name}
      title={t('sites.rollCall.title')}
      footer={
        <ShareReportButton
          variant="primary"
          buildReport={context => buildRollCallReport(context, rollCall)}
        />
      }>
      <VirtualList
        isGrouped
        header={header}
        items={listPeopleByStatus(rollCall)}
        getSectionTitle={({accountedAt}) =>
          t(accountedAt ? 'sites.rollCall.accounted' : 'sites.rollCall.missing')
        }
        renderItem={person => <RollCallRow person={person} />}
      />
    </Screen>
  );
}

export function RollCallResultScreen({route}) {
  const {t} = useTranslation();
  return (
    <RecordBoundary
      entity="rollCall"
      id={route.params.rollCallId}
      title={t('sites.rollCall.title')}>
      {rollCall => <RollCallResult rollCall={rollCall} />}
    </RecordBoundary>
  );
}
