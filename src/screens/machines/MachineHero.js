import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {Card} from '@components/cards/Card';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Gradient} from '@components/layout/Gradient';
import {Row} from '@components/layout/Stack';
import {MediaImage} from '@components/media/MediaImage';
import {Figure} from '@components/text/Figure';
import {Icon} from '@components/text/Icon';
import {ACCENTS} from '@constants/theme';
import {getMachineIcon} from '@domain/machines/machineTypes';
import {ROUTES} from '@navigation/routes';
import {useStyles} from '@providers/ThemeProvider';
import {useNextServiceFigure} from './useNextServiceFigure';

function MachineImage({machine}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {photoKey} = machine;
  if (photoKey) {
    return (
      <Touchable
        aria-label={t('machines.photo')}
        onPress={() =>
          navigation.navigate(ROUTES.photoViewer, {photoKeys: [photoKey]})
        }>
        <MediaImage mediaKey={photoKey} style={styles.photo} />
      </Touchable>
    );
  }
  return (
    <View style={styles.drawing}>
      <Gradient startColor={ACCENTS.machines} endColor={ACCENTS.safetyForms} />
      <Icon name={getMachineIcon(machine)} size={88} color="onAccent" />
    </View>
  );
}

/** The machine's image over its hours meter and next service. */
export function MachineHero({overview: {machine, hoursMeter, nextService}}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const serviceFigure = useNextServiceFigure(nextService);
  return (
    <Card style={styles.card}>
      <MachineImage machine={machine} />
      <View style={styles.badge}>
        <SyncStateBadge record={machine} />
      </View>
      <Row wraps style={styles.figures}>
        <Figure
          label={t('machines.hoursMeter')}
          value={hoursMeter ? t('machines.hours', {hours: hoursMeter}) : '–'}
          color={hoursMeter ? 'text' : 'muted'}
        />
        <Figure {...serviceFigure} />
      </Row>
    </Card>
  );
}

const createStyles = ({spacing}) =>
  StyleSheet.create({
    card: {gap: 0, overflow: 'hidden', padding: 0},
    photo: {aspectRatio: 16 / 9},
    drawing: {alignItems: 'center', height: 116, justifyContent: 'center'},
    badge: {position: 'absolute', right: spacing.sm, top: spacing.sm},
    figures: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  });
