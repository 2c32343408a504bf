import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@components/buttons/Button';
import {PermissionBanner} from '@components/feedback/PermissionBanner';
import {Row, SplitRow} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {useStyles} from '@providers/ThemeProvider';
import {usePositionValue} from './usePositionValue';

export function PositionField() {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {position, status, addPosition, removePosition} = usePositionValue();
  return (
    <>
      <SplitRow style={styles.row}>
        <Row>
          <Icon
            name={position ? 'crosshairs-gps' : 'crosshairs-question'}
            size={20}
            color={position ? 'success' : 'muted'}
          />
          <AppText variant="caption" color="muted" isFlexible>
            {position?.accuracyM
              ? t('deviations.positionWithin', {
                  metres: Math.ceil(position.accuracyM),
                })
              : t(`deviations.positionStatuses.${status}`)}
          </AppText>
        </Row>
        {status !== 'searching' && (
          <Button
            variant="text"
            label={t(position ? 'common.remove' : 'deviations.addPosition')}
            aria-label={t(
              position ? 'deviations.removePosition' : 'deviations.addPosition',
            )}
            onPress={position ? removePosition : addPosition}
          />
        )}
      </SplitRow>
      {status === 'denied' && (
        <PermissionBanner
          icon="map-marker-off-outline"
          message={t('deviations.locationDenied')}
        />
      )}
    </>
  );
}

const createStyles = ({sizes, spacing}) =>
  StyleSheet.create({
    // The button's touch target extends into the gaps around the row.
    row: {
      alignContent: 'center',
      marginRight: -spacing.md,
      marginVertical: -spacing.sm,
      minHeight: sizes.touchTarget,
    },
  });
