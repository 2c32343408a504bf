import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_PHOTO_COUNT} from '@domain/media';
import {usePhotoPicker} from '@hooks/usePhotoPicker';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useStyles} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {PermissionBanner} from '../feedback/PermissionBanner';
import {Stack} from '../layout/Stack';
import {PhotoGrid} from '../media/PhotoGrid';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';
import {FieldFrame, useFormField} from './FieldFrame';

function SourceTile({icon, label, onPress}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={28} color="info" />
      <AppText
        variant="tab"
        color="info"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

function PhotoInput({photoKeys, maxCount, onChange}) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const remainingCount = maxCount - photoKeys.length;
  const {takePhoto, choosePhotos, isCameraDenied} =
    usePhotoPicker(remainingCount);
  const addPhotos = async pickPhotos =>
    onChange([...photoKeys, ...(await pickPhotos())]);
  const removePhoto = async removedKey => {
    const isConfirmed = await requestConfirmation({
      title: t('media.removeTitle'),
      message: t('common.cannotUndo'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onChange(photoKeys.filter(key => key !== removedKey));
    }
  };
  return (
    <Stack gap="sm">
      <PhotoGrid photoKeys={photoKeys} onRemove={removePhoto}>
        {remainingCount > 0 && (
          <>
            <SourceTile
              icon="camera-plus-outline"
              label={t('media.camera')}
              onPress={() => addPhotos(takePhoto)}
            />
            <SourceTile
              icon="image-multiple-outline"
              label={t('media.library')}
              onPress={() => addPhotos(choosePhotos)}
            />
          </>
        )}
      </PhotoGrid>
      {isCameraDenied && (
        <PermissionBanner
          icon="camera-off-outline"
          message={t('media.cameraDenied')}
        />
      )}
    </Stack>
  );
}

/** Its value is a list of media keys. It opens other modals, so use it on a screen and not in a sheet. */
export function PhotoListField({name, label, hint}) {
  const {t} = useTranslation();
  const field = useFormField(name);
  const photoKeys = field.value ?? [];
  const countLabel = t('media.photoCount', {
    number: photoKeys.length,
    max: MAX_PHOTO_COUNT,
  });
  return (
    <FieldFrame field={field} label={label ?? countLabel} hint={hint}>
      <PhotoInput
        photoKeys={photoKeys}
        maxCount={MAX_PHOTO_COUNT}
        onChange={field.setValue}
      />
    </FieldFrame>
  );
}

/** Like `PhotoListField`, for a value that is one media key or the empty string. */
export function PhotoField({name, label, hint}) {
  const field = useFormField(name);
  return (
    <FieldFrame field={field} label={label} hint={hint}>
      <PhotoInput
        photoKeys={field.value ? [field.value] : []}
        maxCount={1}
        onChange={([key = '']) => field.setValue(key)}
      />
    </FieldFrame>
  );
}

const createStyles = ({colors, radii, sizes}) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      backgroundColor: colors.infoTint,
      borderColor: colors.info,
      borderRadius: radii.input,
      borderStyle: 'dashed',
      borderWidth: 1,
      height: sizes.thumbnail,
      justifyContent: 'center',
      width: sizes.thumbnail,
    },
  });
