import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useMediaUri} from '@hooks/useMediaUri';
import {useStyles} from '@providers/ThemeProvider';
import {Spinner} from '../feedback/Spinner';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

/**
 * A photo or signature in a frame that `style` sizes.
 *
 * @param {{mediaKey: string, resizeMode?: 'cover' | 'contain', style: object}} props
 */
export function MediaImage({mediaKey, resizeMode = 'cover', style}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {currentData: uri, isError} = useMediaUri(mediaKey);
  if (uri) {
    return (
      <View style={[styles.frame, style]}>
        <Image
          source={{uri}}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  return (
    <View style={[styles.frame, style, styles.placeholder]}>
      {isError ? (
        <>
          <Icon name="cloud-off-outline" color="muted" />
          <AppText
            variant="tab"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1}>
            {t('media.notOnPhone')}
          </AppText>
        </>
      ) : (
        <Spinner color="muted" />
      )}
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    frame: {overflow: 'hidden'},
    placeholder: {
      alignItems: 'center',
      backgroundColor: colors.neutralTint,
      justifyContent: 'center',
    },
  });
