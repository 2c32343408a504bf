import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {SectionHeader} from '@components/layout/SectionHeader';
import {AppText} from '@components/text/AppText';
import {useStyles} from '@providers/ThemeProvider';
import {groupBy} from '@utils/collections';
import {useTiles} from './useTiles';

const SECTIONS = ['modules', 'administration', 'account'];

export function MoreScreen({navigation}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const tilesBySection = groupBy(useTiles(), tile => tile.section);
  return (
    <Screen title={t('more.title')}>
      <ScrollBody>
        {SECTIONS.filter(section => tilesBySection.has(section)).map(
          section => (
            <Fragment key={section}>
              <SectionHeader title={t(`more.sections.${section}`)} />
              <View style={styles.grid}>
                {tilesBySection.get(section).map(tile => (
                  <Card
                    key={tile.labelKey}
                    onPress={() => navigation.navigate(...tile.destination)}
                    style={styles.tile}>
                    <AccentIcon icon={tile.icon} accent={tile.accent} />
                    <AppText variant="rowTitle">{t(tile.labelKey)}</AppText>
                  </Card>
                ))}
              </View>
            </Fragment>
          ),
        )}
      </ScrollBody>
    </Screen>
  );
}

const createStyles = ({spacing}) =>
  StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      rowGap: spacing.md,
    },
    tile: {gap: spacing.sm, width: '48.3%'},
  });
