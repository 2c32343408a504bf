import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {ProjectField} from '@components/forms/ProjectField';
import {NumberField} from '@components/forms/TextField';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {MachineWarnings} from '@screens/machines/MachineWarnings';

/** What comes before the items: warnings, the hours meter of a machine, and the project. */
export function RunFields({machine, startedOn}) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  const today = useToday();
  return (
    <>
      {startedOn < today && (
        <Banner
          tone="warning"
          message={t('checklists.startedEarlier', {
            date: formatRelativeDate(startedOn),
          })}
        />
      )}
      {machine && <MachineWarnings machine={machine} />}
      {machine && (
        <NumberField
          name="hoursMeter"
          label={t('checklists.hoursMeter')}
          unit={t('checklists.hoursUnit')}
        />
      )}
      <ProjectField isOptional />
    </>
  );
}
