import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {Card} from '@components/cards/Card';
import {EmptyState} from '@components/feedback/EmptyState';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {Row, Stack} from '@components/layout/Stack';
import {RecordList} from '@components/lists/RecordList';
import {Figure} from '@components/text/Figure';
import {addMonths} from '@domain/calendar';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {useMachineOverviewQuery} from '@redux/machines/queries';
import {useRecordSummaryQuery} from '@redux/records';
import {buildMaintenanceReport} from '@reports/machines/maintenanceReport';
import {MaintenanceRow} from './MaintenanceRow';
import {MACHINE_ROUTES} from './routes';
import {useNextServiceFigure} from './useNextServiceFigure';

function SummaryCard({machine, query}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const today = useToday();
  const {data: overview} = useMachineOverviewQuery({machine, today});
  const {data: lastYear} = useRecordSummaryQuery({
    ...query,
    from: addMonths(today, -12),
  });
  const serviceFigure = useNextServiceFigure(overview?.nextService);
  return (
    <Card>
      <Row wraps>
        <Figure {...serviceFigure} />
        <Figure
          label={t('machines.maintenance.yearCost')}
          value={t('machines.maintenance.kroner', {
            amount: formatNumber(Math.round(lastYear?.totalAmount ?? 0)),
          })}
        />
      </Row>
      <ShareReportButton
        isCompact
        buildReport={context => buildMaintenanceReport(context, machine)}
      />
    </Card>
  );
}

export function MaintenanceView({machine}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = {entity: 'maintenance', parentId: machine.id};
  const {data: summary} = useRecordSummaryQuery(query);
  return (
    <>
      <Stack isFlexible>
        <RecordList
          isGrouped
          query={{...query, isDescending: true}}
          header={
            summary?.count > 0 && (
              <SummaryCard machine={machine} query={query} />
            )
          }
          renderItem={maintenance => (
            <MaintenanceRow maintenance={maintenance} />
          )}
          empty={
            <EmptyState
              icon="wrench-outline"
              accent="machines"
              title={t('machines.maintenance.empty')}
              message={t('machines.maintenance.emptyHint')}
            />
          }
        />
      </Stack>
      {machine.status === 'active' && (
        <ScreenFooter>
          <Button
            icon="plus"
            label={t('machines.maintenance.add')}
            onPress={() =>
              navigation.navigate(MACHINE_ROUTES.maintenance, {
                machineId: machine.id,
              })
            }
          />
        </ScreenFooter>
      )}
    </>
  );
}
