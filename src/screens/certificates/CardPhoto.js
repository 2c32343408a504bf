import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {MediaImage} from '@components/media/MediaImage';
import {ROUTES} from '@navigation/routes';
import {useStyles} from '@providers/ThemeProvider';

/** The whole photo at full width. A tap opens the viewer, which zooms. */
export function CardPhoto({photoKey}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={t('certificates.photo')}
      onPress={() =>
        navigation.navigate(ROUTES.photoViewer, {photoKeys: [photoKey]})
      }>
      <MediaImage
        mediaKey={photoKey}
        resizeMode="contain"
        style={styles.photo}
      />
    </Touchable>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({photo: {aspectRatio: 4 / 3, backgroundColor: colors.ink}});
