import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {Grid} from '@components/layout/Grid';
import {AppText} from '@components/text/AppText';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {useTiles} from './useTiles';

const MIN_SHORTCUT_WIDTH = 92;
const MAX_COLUMN_COUNT = 4;
const MIN_COLUMN_COUNT = 2;

export function ShortcutGrid() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const tiles = useTiles().filter(tile => tile.isOnHome);
  const {fontScale} = useTheme();
  const {width} = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_SHORTCUT_WIDTH * fontScale));
  const columnCount = Math.min(
    Math.max(fittingCount, MIN_COLUMN_COUNT),
    MAX_COLUMN_COUNT,
  );
  return (
    <Card style={styles.card}>
      <Grid columnCount={columnCount} gap="none">
        {tiles.map(({labelKey, icon, accent, destination}) => (
          <Touchable
            key={labelKey}
            onPress={() => navigation.navigate(...destination)}
            style={styles.shortcut}>
            <AccentIcon icon={icon} accent={accent} />
            <AppText variant="badge" align="center">
              {t(labelKey)}
            </AppText>
          </Touchable>
        ))}
      </Grid>
    </Card>
  );
}

const createStyles = ({spacing}) =>
  StyleSheet.create({
    card: {padding: spacing.xs},
    shortcut: {
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
    },
  });
