import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ACCENTS} from '@constants/theme';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {Button} from '../buttons/Button';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

/**
 * Fills its parent, and scrolls if large text makes it higher than that.
 *
 * @param {object} props
 * @param {string} props.icon
 * @param {keyof typeof ACCENTS} props.accent
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {object} [props.action] Props of the `Button` for the next action.
 */
export function EmptyState({icon, accent, title, message, action}) {
  const {isNarrow} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      <View style={[styles.halo, {backgroundColor: `${ACCENTS[accent]}33`}]}>
        <View style={[styles.circle, {backgroundColor: ACCENTS[accent]}]}>
          <Icon name={icon} size={isNarrow ? 32 : 48} color="onAccent" />
        </View>
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </ScrollView>
  );
}

export function NoSearchResults() {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      accent="administration"
      title={t('common.noResults')}
      message={t('common.noResultsHint')}
    />
  );
}

const createStyles = ({radii, spacing, isNarrow}) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      flexGrow: 1,
      gap: spacing.sm,
      justifyContent: 'center',
      padding: isNarrow ? spacing.md : spacing.xl,
    },
    halo: {
      borderRadius: radii.round,
      marginBottom: spacing.xs,
      padding: isNarrow ? spacing.md : spacing.xl,
    },
    circle: {
      alignItems: 'center',
      borderRadius: radii.round,
      height: isNarrow ? 60 : 96,
      justifyContent: 'center',
      width: isNarrow ? 60 : 96,
    },
    action: {marginTop: spacing.lg, paddingHorizontal: spacing.xl},
  });
