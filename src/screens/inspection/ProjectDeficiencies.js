import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {SectionHeader} from '@components/layout/SectionHeader';
import {getRecentPeriod} from '@domain/inspection/period';
import {useToday} from '@hooks/useNow';
import {useInspectionSummaryQuery} from '@redux/inspection/queries';
import {INSPECTION_APPEARANCE} from './appearances';
import {DeficiencyRow} from './DeficiencyRow';
import {INSPECTION_ROUTES} from './routes';

const MAX_ROW_COUNT = 5;

/** The project page's link to the inspection report, and the deficiencies of its default period. */
export function ProjectDeficiencies({projectId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {data} = useInspectionSummaryQuery({
    projectId,
    today,
    ...getRecentPeriod(today),
  });
  const total = data?.deficiencies.length;
  const openReport = () =>
    navigation.navigate(INSPECTION_ROUTES.report, {projectId});
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<AccentIcon {...INSPECTION_APPEARANCE} />}
          title={t('inspection.title')}
          subtitle={t(
            total === 0 ? 'inspection.noDeficiencies' : 'inspection.hint',
          )}
          onPress={openReport}
        />
      </RowGroup>
      {total > 0 && (
        <>
          <SectionHeader
            title={t('inspection.deficiencies')}
            actionLabel={total > MAX_ROW_COUNT && t('home.seeAll', {total})}
            onAction={openReport}
          />
          <RowGroup>
            {data.deficiencies.slice(0, MAX_ROW_COUNT).map(deficiency => (
              <DeficiencyRow key={deficiency.id} deficiency={deficiency} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
