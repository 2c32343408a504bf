import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Linking, Platform} from 'react-native';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {SectionHeader} from '@components/layout/SectionHeader';
import {Icon} from '@components/text/Icon';
import {LabelledText} from '@components/text/LabelledText';
import {
  formatPosition,
  getSourceName,
  listReportFields,
} from '@domain/deviations/descriptions';
import {hasPosition} from '@domain/deviations/deviation';
import {CHECKLIST_ROUTES} from '@screens/checklists/routes';
import {MachineRow} from '@screens/machines/MachineRow';
import {SAFETY_FORM_ROUTES} from '@screens/safetyForms/routes';

/** Returns the link that the phone's own map app opens. */
function getMapUrl({lat, lng}) {
  return Platform.OS === 'ios'
    ? `maps:?q=${lat},${lng}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

function PositionRow({deviation}) {
  const {t} = useTranslation();
  return (
    <ListRow
      role="link"
      leading={<AccentIcon icon="map-marker-outline" accent="sites" />}
      title={t('deviations.showOnMap')}
      subtitle={formatPosition(deviation)}
      trailing={<Icon name="open-in-new" size={20} color="muted" />}
      onPress={() => Linking.openURL(getMapUrl(deviation))}
    />
  );
}

function SourceRow({details}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {checklistRun, safetyForm} = details;
  const destination = checklistRun
    ? [CHECKLIST_ROUTES.run, {runId: checklistRun.id}]
    : [SAFETY_FORM_ROUTES.detail, {formId: safetyForm.id}];
  return (
    <ListRow
      leading={
        <AccentIcon
          icon={checklistRun ? 'clipboard-check-outline' : 'walk'}
          accent={checklistRun ? 'checklists' : 'safetyForms'}
        />
      }
      title={getSourceName(i18n, details)}
      subtitle={t('deviations.source')}
      onPress={() => navigation.navigate(...destination)}
    />
  );
}

/** @param {{details: import('@domain/deviations/descriptions').DeviationDetails}} props */
export function DetailsSection({details}) {
  const {t} = useTranslation();
  const {deviation, machine, checklistRun, safetyForm} = details;
  const hasSource = Boolean(checklistRun ?? safetyForm);
  return (
    <>
      <SectionHeader title={t('deviations.details')} />
      <Card>
        {listReportFields(t, details).map(([label, value]) => (
          <LabelledText key={label} label={label} value={value} />
        ))}
      </Card>
      {(hasPosition(deviation) || machine || hasSource) && (
        <RowGroup>
          {hasPosition(deviation) && <PositionRow deviation={deviation} />}
          {machine && <MachineRow machine={machine} />}
          {hasSource && <SourceRow details={details} />}
        </RowGroup>
      )}
    </>
  );
}
