import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {Grid} from '@components/layout/Grid';
import {AppText} from '@components/text/AppText';
import {useStyles, useTheme} from '@providers/ThemeProvider';

/** @param {{tiles: import('@navigation/features').Tile[]}} props */
export function ModuleGrid({tiles}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isNarrow, isTextLarge} = useTheme();
  const styles = useStyles(createStyles);
  const hasIconOnTop = isNarrow && !isTextLarge;
  return (
    <Grid columnCount={isTextLarge ? 1 : 2} gap="sm">
      {tiles.map(({labelKey, icon, accent, destination}) => (
        <Card
          key={labelKey}
          onPress={() => navigation.navigate(...destination)}
          style={[styles.tile, !hasIconOnTop && styles.horizontal]}>
          <AccentIcon icon={icon} accent={accent} />
          <AppText variant="option">{t(labelKey)}</AppText>
        </Card>
      ))}
    </Grid>
  );
}

const createStyles = ({spacing}) =>
  StyleSheet.create({
    tile: {flexGrow: 1, gap: spacing.sm, padding: 10, paddingRight: 2},
    horizontal: {alignItems: 'center', flexDirection: 'row'},
  });
