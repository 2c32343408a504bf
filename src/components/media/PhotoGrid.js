import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ROUTES} from '@navigation/routes';
import {useStyles} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {Row} from '../layout/Stack';
import {Icon} from '../text/Icon';
import {MediaImage} from './MediaImage';

/**
 * Thumbnails that open the full-screen viewer. `children` come before them.
 * With `isLarge` they fill the width, at most two in a row.
 *
 * @param {{photoKeys: string[], isLarge?: boolean, onRemove?: (key: string) => void}} props
 */
export function PhotoGrid({photoKeys, isLarge, onRemove, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <Row wraps>
      {children}
      {photoKeys.map((key, index) => (
        <View key={key} style={isLarge && styles.largeCell}>
          <Touchable
            aria-label={t('media.photoPosition', {
              number: index + 1,
              total: photoKeys.length,
            })}
            onPress={() =>
              navigation.navigate(ROUTES.photoViewer, {photoKeys, index})
            }>
            <MediaImage
              mediaKey={key}
              style={isLarge ? styles.large : styles.thumbnail}
            />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('media.removePhoto', {number: index + 1})}
              onPress={() => onRemove(key)}
              style={styles.removeTarget}>
              <View style={styles.removeCircle}>
                <Icon name="close" size={18} color="onPrimary" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </Row>
  );
}

const createStyles = ({colors, radii, sizes, spacing}) =>
  StyleSheet.create({
    thumbnail: {
      borderRadius: radii.input,
      height: sizes.thumbnail,
      width: sizes.thumbnail,
    },
    largeCell: {flexBasis: '40%', flexGrow: 1},
    large: {borderRadius: radii.input, height: 2 * sizes.thumbnail},
    removeTarget: {
      alignItems: 'center',
      height: sizes.touchTarget,
      justifyContent: 'center',
      position: 'absolute',
      right: -spacing.sm,
      top: -spacing.sm,
      width: sizes.touchTarget,
    },
    removeCircle: {
      backgroundColor: colors.backdrop,
      borderRadius: radii.round,
      padding: 3,
    },
  });
