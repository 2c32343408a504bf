import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {EmptyState} from '@components/feedback/EmptyState';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Row} from '@components/layout/Stack';
import {RecordList} from '@components/lists/RecordList';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useToast} from '@providers/ToastProvider';
import {removeExport, shareExportAgain} from '@redux/payroll/exports';
import {useRecord} from '@redux/records';
import {usePayrollFormat} from './usePayrollFormat';

function ExportCard({payrollExport}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {formatDateTime, formatPayrollPeriod} = usePayrollFormat();
  const {format, scope, userId, exportedAt} = payrollExport;
  const author = useRecord('user', userId);

  const confirmRemoval = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('payroll.removeTitle'),
      message: t('payroll.removeMessage'),
      confirmLabel: t('payroll.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(removeExport(payrollExport));
      showToast(t('payroll.removed'));
    }
  };
  return (
    <Card>
      <ListRow
        isFlush
        leading={<AccentIcon icon="file-check-outline" accent="checklists" />}
        title={formatPayrollPeriod(payrollExport)}
        subtitle={`${formatDateTime(exportedAt)}\n${author?.name ?? ''}`}
      />
      <Row wraps>
        <StatusBadge tone="info" label={t(`payroll.formats.${format}`)} />
        <StatusBadge tone="neutral" label={t(`payroll.scopes.${scope}`)} />
        <SyncStateBadge record={payrollExport} />
      </Row>
      <Row wraps>
        <Button
          isCompact
          isFlexible
          variant="secondary"
          icon="export-variant"
          label={t('payroll.shareAgain')}
          onPress={() => dispatch(shareExportAgain(payrollExport))}
        />
        <Button
          variant="dangerText"
          label={t('common.remove')}
          onPress={confirmRemoval}
        />
      </Row>
    </Card>
  );
}

export function ExportHistory() {
  const {t} = useTranslation();
  return (
    <RecordList
      query={{entity: 'payrollExport', isDescending: true}}
      renderItem={record => <ExportCard payrollExport={record} />}
      empty={
        <EmptyState
          icon="history"
          accent="administration"
          title={t('payroll.noExports')}
          message={t('payroll.noExportsHint')}
        />
      }
    />
  );
}
