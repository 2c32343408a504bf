import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '@components/cards/Card';
import {ReviewStatusBadge} from '@components/feedback/ReviewStatusBadge';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {LabelledText} from '@components/text/LabelledText';
import {getProjectLabel} from '@domain/projects';
import {getPerDiemBasis, getTripMinutes} from '@domain/trips/trips';
import {useStyles} from '@providers/ThemeProvider';
import {useRecord} from '@redux/records';
import {formatDuration} from '@translations/formatters';
import {useTripFormat} from './useTripFormat';

const ICON_SIZE = 26;

function Waypoint({icon, name}) {
  return (
    <Row gap="md">
      <Icon name={icon} size={ICON_SIZE} color="link" />
      <AppText variant="heading" isFlexible>
        {name}
      </AppText>
    </Row>
  );
}

/** Where, when and why a trip was made. */
export function RouteCard({trip}) {
  const {t} = useTranslation();
  const {formatDeparture, formatKm, formatReturn} = useTripFormat();
  const styles = useStyles(createStyles);
  const project = useRecord('project', trip.projectId);
  const duration = trip.overnight
    ? t('trips.nightCount', {count: getPerDiemBasis(trip).dayCount})
    : t('trips.duration', {duration: formatDuration(getTripMinutes(trip))});
  return (
    <Card>
      <Row wraps style={styles.header}>
        <Stack gap="xs" style={styles.route}>
          <Waypoint icon="circle-slice-8" name={trip.from} />
          <View style={styles.leg}>
            <AppText variant="caption" color="muted">
              {`${formatKm(trip.km)} · ${duration}`}
            </AppText>
          </View>
          <Waypoint icon="map-marker" name={trip.to} />
        </Stack>
        <ReviewStatusBadge record={trip} />
      </Row>
      <Row wraps gap="md" style={styles.times}>
        <LabelledText
          label={t('trips.departure')}
          value={formatDeparture(trip)}
        />
        <LabelledText label={t('trips.return')} value={formatReturn(trip)} />
      </Row>
      <LabelledText label={t('trips.purpose')} value={trip.purpose} />
      <LabelledText
        label={t('common.project')}
        value={getProjectLabel(project)}
      />
      <LabelledText label={t('trips.passengers')} value={trip.passengerNames} />
    </Card>
  );
}

const createStyles = ({colors, spacing}) =>
  StyleSheet.create({
    header: {alignItems: 'flex-start'},
    route: {flexBasis: '55%', flexGrow: 1},
    leg: {
      borderLeftColor: colors.link,
      borderLeftWidth: 2,
      marginLeft: ICON_SIZE / 2 - 1,
      paddingLeft: ICON_SIZE,
      paddingVertical: spacing.xs,
    },
    times: {
      borderTopColor: colors.border,
      borderTopWidth: 1,
      justifyContent: 'space-between',
      paddingTop: spacing.md,
    },
  });
