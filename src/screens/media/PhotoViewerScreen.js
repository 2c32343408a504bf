import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@components/buttons/Button';
import {Screen} from '@components/layout/Screen';
import {Columns} from '@components/layout/Stack';
import {MediaImage} from '@components/media/MediaImage';
import {ZoomView} from '@components/media/ZoomView';
import {useStyles} from '@providers/ThemeProvider';

export function PhotoViewerScreen({route}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {photoKeys} = route.params;
  const [index, setIndex] = useState(route.params.index ?? 0);
  const total = photoKeys.length;
  const moveBy = step => setIndex((index + step + total) % total);
  return (
    <Screen
      title={t('media.photoPosition', {number: index + 1, total})}
      footer={
        total > 1 && (
          <Columns gap="sm">
            <Button
              variant="secondary"
              icon="chevron-left"
              label={t('common.previous')}
              onPress={() => moveBy(-1)}
            />
            <Button
              variant="secondary"
              icon="chevron-right"
              label={t('common.next')}
              onPress={() => moveBy(1)}
            />
          </Columns>
        )
      }>
      <ZoomView key={index}>
        <MediaImage
          mediaKey={photoKeys[index]}
          resizeMode="contain"
          style={styles.photo}
        />
      </ZoomView>
    </Screen>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({photo: {backgroundColor: colors.ink, flex: 1}});
