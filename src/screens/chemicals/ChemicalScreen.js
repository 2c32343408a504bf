import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@components/buttons/Button';
import {IconButton} from '@components/buttons/IconButton';
import {Banner} from '@components/feedback/Banner';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {useHasRole} from '@hooks/useCurrentUser';
import {DataSheetStatus} from './DataSheetStatus';
import {LabelCard} from './LabelCard';
import {PoisonInformationCard} from './PoisonInformationCard';
import {CHEMICAL_ROUTES} from './routes';
import {StatementSection} from './StatementSection';

const COLLAPSED_PRECAUTION_COUNT = 3;

function DataSheetFooter({chemical: {id, sdsKey, product}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  if (!sdsKey && !isAdmin) {
    return <Banner tone="danger" message={t('chemicals.sheet.missingHint')} />;
  }
  const destination = sdsKey
    ? [CHEMICAL_ROUTES.dataSheet, {sdsKey, product}]
    : [CHEMICAL_ROUTES.form, {chemicalId: id}];
  return (
    <>
      <DataSheetStatus sdsKey={sdsKey} style={styles.status} />
      <Button
        icon="file-document-outline"
        label={t(sdsKey ? 'chemicals.sheet.open' : 'chemicals.sheet.add')}
        onPress={() => navigation.navigate(...destination)}
      />
    </>
  );
}

export function ChemicalScreen({navigation, route}) {
  const {t} = useTranslation();
  const isAdmin = useHasRole('admin');
  const {chemicalId} = route.params;
  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate(CHEMICAL_ROUTES.form, {chemicalId})}
    />
  );
  return (
    <RecordBoundary
      entity="chemical"
      id={chemicalId}
      title={t('chemicals.chemical')}>
      {chemical => (
        <Screen
          title={chemical.product}
          actions={isAdmin && editButton}
          footer={<DataSheetFooter chemical={chemical} />}>
          <ScrollBody>
            <LabelCard chemical={chemical} />
            {chemical.hStatements.length === 0 && (
              <Banner tone="info" message={t('chemicals.noHazards')} />
            )}
            <StatementSection
              title={t('chemicals.hStatements')}
              statements={chemical.hStatements}
            />
            <PoisonInformationCard />
            <StatementSection
              title={t('chemicals.pStatements')}
              statements={chemical.pStatements}
              collapsedCount={COLLAPSED_PRECAUTION_COUNT}
            />
          </ScrollBody>
        </Screen>
      )}
    </RecordBoundary>
  );
}

const styles = StyleSheet.create({status: {justifyContent: 'center'}});
