import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {EmptyState} from '@components/feedback/EmptyState';
import {SearchInput} from '@components/inputs/SearchInput';
import {Screen} from '@components/layout/Screen';
import {RecordList} from '@components/lists/RecordList';
import {useHasRole} from '@hooks/useCurrentUser';
import {useRecordsQuery} from '@redux/records';
import {buildRegisterReport} from '@reports/chemicals/registerReport';
import {ChemicalCard} from './ChemicalCard';
import {PoisonInformationCard} from './PoisonInformationCard';
import {CHEMICAL_ROUTES} from './routes';

export function ChemicalsScreen({navigation}) {
  const {t} = useTranslation();
  const isAdmin = useHasRole('admin');
  const [search, setSearch] = useState('');
  const isEmpty =
    useRecordsQuery({entity: 'chemical', limit: 1}).data?.length === 0;
  return (
    <Screen
      title={t('chemicals.title')}
      actions={
        !isEmpty && (
          <ShareReportButton
            variant="text"
            icon="export-variant"
            label="PDF"
            aria-label={t('reports.share')}
            buildReport={buildRegisterReport}
          />
        )
      }
      footer={
        isAdmin && (
          <Button
            icon="plus"
            label={t('chemicals.add')}
            onPress={() => navigation.navigate(CHEMICAL_ROUTES.form)}
          />
        )
      }>
      <RecordList
        query={{entity: 'chemical', search}}
        header={
          <>
            {!isEmpty && (
              <SearchInput
                placeholder={t('chemicals.search')}
                value={search}
                onChangeText={setSearch}
              />
            )}
            {!search && <PoisonInformationCard />}
          </>
        }
        renderItem={chemical => <ChemicalCard chemical={chemical} />}
        empty={
          <EmptyState
            icon="flask-outline"
            accent="chemicals"
            title={t('chemicals.empty')}
            message={t(
              isAdmin ? 'chemicals.emptyAdminHint' : 'chemicals.emptyHint',
            )}
          />
        }
      />
    </Screen>
  );
}
