import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {InlineField} from '@components/forms/InlineField';
import {Screen} from '@components/layout/Screen';
import {SectionHeader} from '@components/layout/SectionHeader';
import {
  findWageType,
  mapWageKinds,
  WAGE_KINDS_BY_UNIT,
  wageNumbersSchema,
} from '@domain/payroll/wageTypes';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {saveWageNumbers} from '@redux/payroll/wageTypes';
import {useRecordsQuery} from '@redux/records';

function WageTypeFields({missingKinds = []}) {
  const {t} = useTranslation();
  return Object.entries(WAGE_KINDS_BY_UNIT).map(([unit, kinds]) => (
    <Fragment key={unit}>
      <SectionHeader title={t(`payroll.wageGroups.${unit}`)} />
      {kinds.map(kind => (
        <InlineField
          key={kind}
          name={kind}
          label={t(`wageKinds.${kind}`)}
          hint={t(`payroll.wageHints.${kind}`, {defaultValue: ''})}
          placeholder={missingKinds.includes(kind) ? t('payroll.needed') : ''}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
    </Fragment>
  ));
}

export function WageTypesScreen({route}) {
  const {t} = useTranslation();
  const saveAndGoBack = useSaveAndGoBack();
  const query = useRecordsQuery({entity: 'wageType'});
  if (!query.data) {
    return (
      <Screen isSurface title={t('payroll.wageTypes')}>
        <QueryBoundary query={query} />
      </Screen>
    );
  }
  const initialValues = mapWageKinds(
    kind => findWageType(query.data, kind)?.number ?? '',
  );
  const saveValues = ({originalValues, ...numbersByKind}) =>
    saveAndGoBack(
      saveWageNumbers(numbersByKind, originalValues),
      t('common.saved'),
    );
  return (
    <FormScreen
      title={t('payroll.wageTypes')}
      draftKey="wageType/all"
      initialValues={{...initialValues, originalValues: initialValues}}
      schema={wageNumbersSchema}
      onSubmit={saveValues}
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <Banner tone="info" message={t('payroll.wageTypesHint')} />
      <WageTypeFields missingKinds={route.params?.missingKinds} />
    </FormScreen>
  );
}
