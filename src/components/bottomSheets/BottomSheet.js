import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {IconButton} from '../buttons/IconButton';
import {Row, Stack} from '../layout/Stack';
import {AppText} from '../text/AppText';

const TRANSITION_MS = 180;

export function SheetHeader({title, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="title" isFlexible>
        {title}
      </AppText>
      <IconButton
        icon="close"
        color="muted"
        label={t('common.close')}
        onPress={onClose}
      />
    </Row>
  );
}

/**
 * A modal sheet whose children scroll above a fixed `footer`, and are mounted only while it shows.
 * iOS presents one modal at a time, so open the next one, or a system picker, from `onHidden`.
 */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  onHidden,
  footer,
  children,
}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const transitionMs = useReducedMotion() ? 1 : TRANSITION_MS;
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      onModalHide={() => onHidden?.()}
      animationInTiming={transitionMs}
      animationOutTiming={transitionMs}
      backdropTransitionInTiming={transitionMs}
      backdropTransitionOutTiming={1}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.keyboardArea, {marginTop: insets.top}]}>
        <View style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <SheetHeader title={title} onClose={onClose} />
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    modal: {justifyContent: 'flex-end', margin: 0},
    keyboardArea: {flexShrink: 1, paddingTop: spacing.xl},
    sheet: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      flexShrink: 1,
    },
    header: {padding: spacing.sm, paddingLeft: spacing.lg},
    content: {gap: spacing.md, padding: spacing.lg, paddingTop: 0},
    footer: {paddingBottom: spacing.md, paddingHorizontal: spacing.lg},
  });
