import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {useStyles} from '@providers/ThemeProvider';

export function ChooseSheetTile({onPress}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const label = t('chemicals.sheet.choose');
  const hint = t('chemicals.sheet.chooseHint');
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.tile}>
      <Icon name="file-upload-outline" size={36} color="info" />
      <AppText variant="heading" color="info" align="center">
        {label}
      </AppText>
      <AppText variant="caption" color="info" align="center">
        {hint}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      backgroundColor: colors.infoTint,
      borderColor: colors.info,
      borderRadius: radii.card,
      borderStyle: 'dashed',
      borderWidth: 1,
      gap: spacing.xs,
      padding: spacing.lg,
    },
  });
