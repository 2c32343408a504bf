import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {EmptyState} from '@components/feedback/EmptyState';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {Stack} from '@components/layout/Stack';
import {RecordList} from '@components/lists/RecordList';
import {DeviationRow} from '@screens/deviations/DeviationRow';
import {DEVIATION_ROUTES} from '@screens/deviations/routes';

export function ProjectDeviations({project}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const projectId = project.id;
  return (
    <>
      <Stack isFlexible>
        <RecordList
          isGrouped
          query={{entity: 'deviation', projectId, isDescending: true}}
          renderItem={deviation => <DeviationRow deviation={deviation} />}
          empty={
            <EmptyState
              icon="alert-outline"
              accent="deviations"
              title={t('projects.noDeviations')}
              message={t('projects.noDeviationsHint')}
            />
          }
        />
      </Stack>
      {project.status === 'active' && (
        <ScreenFooter>
          <Button
            icon="plus"
            label={t('projects.reportDeviation')}
            onPress={() =>
              navigation.navigate(DEVIATION_ROUTES.form, {prefill: {projectId}})
            }
          />
        </ScreenFooter>
      )}
    </>
  );
}
