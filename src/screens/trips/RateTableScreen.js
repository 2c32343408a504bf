import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DeleteButton} from '@components/buttons/DeleteButton';
import {Banner} from '@components/feedback/Banner';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {InlineField} from '@components/forms/InlineField';
import {SectionHeader} from '@components/layout/SectionHeader';
import {
  MILEAGE_RATE_FIELDS,
  PER_DIEM_RATE_FIELDS,
} from '@domain/trips/allowance';
import {mapRateFields, rateTableSchema} from '@domain/trips/rates';
import {useFormat} from '@hooks/useFormat';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {useRateTablesQuery} from '@redux/trips/queries';
import {saveRateTable} from '@redux/trips/trips';
import {createId} from '@utils/ids';

function RateFields({title, fieldsByKind}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={title} />
      {Object.entries(fieldsByKind).map(([kind, field]) => (
        <InlineField
          key={field}
          name={field}
          label={t(`wageKinds.${kind}`)}
          inputMode="decimal"
          unit="kr"
        />
      ))}
    </>
  );
}

function RateTableForm({table, isNew, hint}) {
  const {t} = useTranslation();
  const saveAndGoBack = useSaveAndGoBack();
  const {formatNumber} = useFormat();
  const {id, version, year, syncState} = table;
  // The year is fixed once the server has the table, or may still accept it.
  const isYearEditable = isNew || (syncState === 'failed' && !version);

  const formatRate = field =>
    field in table
      ? formatNumber(table[field], {
          useGrouping: false,
          minimumFractionDigits: 2,
        })
      : '';
  const saveValues = values =>
    saveAndGoBack(saveRateTable(values), t('common.saved'));
  return (
    <FormScreen
      title={isNew ? t('rates.addYear') : t('rates.forYear', {year})}
      draftKey={`rateTable/${isNew ? `new-${year}` : id}`}
      initialValues={{
        id,
        version,
        year: String(year),
        ...mapRateFields(formatRate),
      }}
      schema={rateTableSchema}
      onSubmit={saveValues}
      actions={
        !isNew && (
          <DeleteButton
            entity="rateTable"
            record={table}
            title={t('rates.deleteTitle', {year})}
          />
        )
      }
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      {hint && <Banner tone="info" message={hint} />}
      {isYearEditable && (
        <InlineField name="year" label={t('rates.year')} inputMode="numeric" />
      )}
      <RateFields title={t('rates.perKm')} fieldsByKind={MILEAGE_RATE_FIELDS} />
      <RateFields
        title={t('rates.perDay')}
        fieldsByKind={PER_DIEM_RATE_FIELDS}
      />
    </FormScreen>
  );
}

/** A new table starts as a copy of the latest one. */
function NewRateTable({year}) {
  const {t} = useTranslation();
  const {data: tables} = useRateTablesQuery();
  const [id] = useState(createId);
  const latest = tables?.find(table => table.id !== id);
  return tables ? (
    <RateTableForm
      isNew
      table={{...latest, id, version: undefined, year}}
      hint={latest && t('rates.copiedFrom', {year: latest.year})}
    />
  ) : null;
}

export function RateTableScreen({route}) {
  const {t} = useTranslation();
  const {tableId, year} = route.params;
  if (!tableId) {
    return <NewRateTable year={year} />;
  }
  return (
    <RecordBoundary entity="rateTable" id={tableId} title={t('rates.title')}>
      {table => <RateTableForm table={table} hint={t('rates.changeHint')} />}
    </RecordBoundary>
  );
}
