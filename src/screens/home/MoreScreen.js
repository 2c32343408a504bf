import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {Grid} from '@components/layout/Grid';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {SectionHeader} from '@components/layout/SectionHeader';
import {AppText} from '@components/text/AppText';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {groupBy} from '@utils/collections';
import {useTiles} from './useTiles';

const SECTIONS = ['modules', 'administration', 'account'];

export function MoreScreen({navigation}) {
  const {t} = useTranslation();
  const {isNarrow, isTextLarge} = useTheme();
  const styles = useStyles(createStyles);
  const tilesBySection = groupBy(useTiles(), tile => tile.section);
  return (
    <Screen title={t('more.title')}>
      <ScrollBody>
        {SECTIONS.filter(section => tilesBySection.has(section)).map(
          section => (
            <Fragment key={section}>
              <SectionHeader title={t(`more.sections.${section}`)} />
              <Grid columnCount={isTextLarge ? 1 : 2} gap="md">
                {tilesBySection.get(section).map(tile => (
                  <Card
                    key={tile.labelKey}
                    onPress={() => navigation.navigate(...tile.destination)}
                    style={styles.tile}>
                    <AccentIcon icon={tile.icon} accent={tile.accent} />
                    <AppText variant={isNarrow ? 'option' : 'rowTitle'}>
                      {t(tile.labelKey)}
                    </AppText>
                  </Card>
                ))}
              </Grid>
            </Fragment>
          ),
        )}
      </ScrollBody>
    </Screen>
  );
}

const createStyles = ({spacing, isTextLarge}) =>
  StyleSheet.create({
    tile: isTextLarge
      ? {alignItems: 'center', flexDirection: 'row'}
      : {flexGrow: 1, gap: spacing.sm, paddingRight: spacing.xs},
  });
