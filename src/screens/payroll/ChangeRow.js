import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DateStamp} from '@components/cards/DateStamp';
import {Row, SplitRow, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {getWageUnit} from '@domain/payroll/wageTypes';
import {useRecord} from '@redux/records';
import {usePayrollFormat} from './usePayrollFormat';

const SIGNED_FORMAT_OPTIONS = {signDisplay: 'exceptZero'};

/**
 * One record's pay now less its pay as exported, in the terms of the selected format.
 *
 * @param {{change: import('@api/types').Schemas['PayrollChange'], hasWageTypes: boolean}} props
 */
export function ChangeRow({change, hasWageTypes}) {
  const {t} = useTranslation();
  const {formatHours, formatKroner} = usePayrollFormat();
  const user = useRecord('user', change.userId);
  const {lines, workedHours, overtimeHours} = change.difference;
  const describeHours = (label, quantity) =>
    quantity === 0
      ? []
      : [{label, quantity, text: formatHours(quantity, SIGNED_FORMAT_OPTIONS)}];
  const describeLine = ({kind, quantity, amountNok}) => {
    const label = t(`wageKinds.${kind}`);
    const text = `${amountNok > 0 ? '+' : '−'}${formatKroner(Math.abs(amountNok))}`;
    return getWageUnit(kind) === 'hours'
      ? describeHours(label, quantity)
      : [{label, quantity: amountNok, text}];
  };
  const differences = hasWageTypes
    ? lines.flatMap(describeLine)
    : [
        ...describeHours(t('payroll.workedHours'), workedHours),
        ...describeHours(t('payroll.overtime'), overtimeHours),
      ];
  return (
    <Row accessible gap="md" style={styles.row}>
      <DateStamp date={change.date} />
      <Stack isFlexible gap="none">
        <AppText variant="rowTitle">{user?.name}</AppText>
        {differences.map(({label, quantity, text}) => (
          <SplitRow key={label}>
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <AppText
              variant="captionStrong"
              color={quantity < 0 ? 'danger' : 'success'}>
              {text}
            </AppText>
          </SplitRow>
        ))}
        {differences.length === 0 && (
          <AppText variant="caption" color="muted">
            {t('payroll.unchangedPay')}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: 10}});
