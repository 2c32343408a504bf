import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {ChoiceField} from '@components/forms/ChoiceField';
import {DateField} from '@components/forms/DateField';
import {NumberField, TextField} from '@components/forms/TextField';
import {Columns} from '@components/layout/Stack';
import {
  ADJUSTMENT_KINDS,
  getAdjustmentMinutes,
} from '@domain/time/adjustmentForm';
import {useBankBalanceQuery} from '@redux/time/queries';
import {formatSignedDuration} from '@translations/formatters';

function BalancePreview({adjustment, values}) {
  const {t} = useTranslation();
  const {data: balanceMin = 0} = useBankBalanceQuery(adjustment.userId);
  const beforeMin = balanceMin - adjustment.amountMin;
  const afterMin = beforeMin + getAdjustmentMinutes(values);
  return (
    <Banner
      tone={afterMin < 0 ? 'warning' : 'info'}
      icon="piggy-bank-outline"
      message={t('adjustment.preview', {
        before: formatSignedDuration(beforeMin),
        after: formatSignedDuration(afterMin),
      })}
    />
  );
}

export function BankAdjustmentFields({adjustment}) {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  return (
    <>
      <ChoiceField
        isLabelHidden
        name="kind"
        label={t('adjustment.kind')}
        options={ADJUSTMENT_KINDS.map(value => ({
          value,
          label: t(`time.bankLines.${value}`),
        }))}
        hint={t(`adjustment.hints.${values.kind}`)}
      />
      {values.kind !== 'payout' && (
        <ChoiceField
          isLabelHidden
          name="direction"
          label={t('adjustment.direction')}
          options={[
            {value: 'add', icon: 'plus', label: t('adjustment.add')},
            {value: 'subtract', icon: 'minus', label: t('adjustment.subtract')},
          ]}
        />
      )}
      <Columns>
        <NumberField
          name="hours"
          label={t('adjustment.hours')}
          placeholder="0"
        />
        <NumberField
          isInteger
          name="minutes"
          label={t('adjustment.minutes')}
          placeholder="0"
        />
      </Columns>
      <BalancePreview adjustment={adjustment} values={values} />
      <DateField name="date" label={t('common.date')} />
      <TextField
        multiline
        name="reason"
        label={t('review.reason')}
        hint={t('adjustment.reasonHint')}
      />
    </>
  );
}
