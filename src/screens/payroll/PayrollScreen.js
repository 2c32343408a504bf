import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {getDefaultPeriod} from '@domain/payroll/periods';
import {useToday} from '@hooks/useNow';
import {useRecordsQuery} from '@redux/records';
import {ExportHistory} from './ExportHistory';
import {ExportView} from './ExportView';
import {PAYROLL_ROUTES} from './routes';

const RECENT_FULL_EXPORTS = {
  entity: 'payrollExport',
  kind: 'all',
  isDescending: true,
  limit: 12,
};

export function PayrollScreen({navigation, route}) {
  const {t} = useTranslation();
  const today = useToday();
  const [section, setSection] = useState('export');
  const {data: recentExports} = useRecordsQuery(RECENT_FULL_EXPORTS);
  const selection = route.params?.selection;

  // The default is stored once, so that the screen stays on a period after exporting it.
  useEffect(() => {
    if (recentExports && !selection) {
      const format = recentExports[0]?.format ?? 'standard';
      const period = getDefaultPeriod(recentExports, today);
      navigation.setParams({
        selection: {...period, format, scope: 'unexported'},
      });
    }
  }, [navigation, recentExports, selection, today]);

  const changeSelection = changes =>
    navigation.setParams({
      selection: {...selection, scope: 'unexported', ...changes},
    });
  return (
    <Screen
      title={t('payroll.title')}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('payroll.wageTypes')}
          onPress={() => navigation.navigate(PAYROLL_ROUTES.wageTypes)}
        />
      }
      tabs={
        <UnderlineTabs
          tabs={[
            {value: 'export', label: t('payroll.newExport')},
            {value: 'history', label: t('payroll.history')},
          ]}
          value={section}
          onChange={setSection}
        />
      }>
      {section === 'export' && selection && (
        <ExportView selection={selection} onChange={changeSelection} />
      )}
      {section === 'history' && <ExportHistory />}
    </Screen>
  );
}
