import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {Row} from '@components/layout/Stack';
import {Figure} from '@components/text/Figure';
import {Icon} from '@components/text/Icon';
import {summarizeEntries} from '@domain/time/summary';
import {useNow} from '@hooks/useNow';
import {useBankBalanceQuery} from '@redux/time/queries';
import {formatDuration, formatSignedDuration} from '@translations/formatters';
import {OvertimeSheet} from './OvertimeSheet';
import {WeekChart} from './WeekChart';

export function WeekSummary({timesheet}) {
  const {t} = useTranslation();
  const {data: balanceMin = 0} = useBankBalanceQuery(timesheet.user.id);
  const {workedMin, overtimeMin} = summarizeEntries(
    timesheet.entries,
    useNow(),
  );
  const [isExplaining, setIsExplaining] = useState(false);
  const overtime = formatDuration(overtimeMin);
  return (
    <>
      <WeekChart timesheet={timesheet} />
      <Row wraps>
        <Figure label={t('time.worked')} value={formatDuration(workedMin)} />
        <Touchable
          aria-label={`${t('time.overtime')} ${overtime}. ${t('overtime.title')}`}
          onPress={() => setIsExplaining(true)}
          style={styles.overtime}>
          <Figure
            label={
              <>
                <Icon name="circle" size={10} color="chartHighlight" />{' '}
                {t('time.overtime')}
              </>
            }
            value={
              <>
                {overtime}{' '}
                <Icon name="information-outline" size={18} color="link" />
              </>
            }
          />
        </Touchable>
        <Figure
          label={t('time.bank')}
          value={formatSignedDuration(balanceMin)}
        />
      </Row>
      <OvertimeSheet
        isVisible={isExplaining}
        timesheet={timesheet}
        onClose={() => setIsExplaining(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({overtime: {flexGrow: 1}});
