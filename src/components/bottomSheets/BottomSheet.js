import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, TextInput, View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardEvents,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '@providers/ThemeProvider';
import {IconButton} from '../buttons/IconButton';
import {Row, Stack} from '../layout/Stack';
import {RevealContext, useReveal} from '../layout/useReveal';
import {AppText, MaxFontScaleContext} from '../text/AppText';
import {SheetModal} from './SheetModal';

const FIELD_LABEL_HEIGHT = 32;
const MAX_HEADER_FONT_SCALE = 1.5;

/** `children` replace the close button. */
export function SheetHeader({title, onClose, children}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
      <Row style={styles.header}>
        <AppText role="heading" variant="title" isFlexible style={styles.title}>
          {title}
        </AppText>
        {children || (
          <IconButton
            icon="close"
            color="muted"
            label={t('common.close')}
            onPress={onClose}
          />
        )}
      </Row>
    </MaxFontScaleContext>
  );
}

function SheetBody({children}) {
  const styles = useStyles(createStyles);
  const {scrollRef, contentRef, revealView} = useReveal();

  // The keyboard shrinks the scroll view, and iOS does not keep the focused input inside it.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && contentRef.current.contains(input)) {
        revealView(input, FIELD_LABEL_HEIGHT);
      }
    });
    return () => subscription.remove();
  }, [contentRef, revealView]);

  return (
    <ScrollView
      ref={scrollRef}
      bounces={false}
      style={styles.body}
      keyboardShouldPersistTaps="handled">
      <Stack ref={contentRef} collapsable={false} style={styles.content}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </Stack>
    </ScrollView>
  );
}

/**
 * A modal sheet whose children scroll above a fixed `footer`, and are mounted only while it shows.
 * iOS presents a second modal only from within the first. Render it among `children`, or open it
 * from `onHidden`, which is also when to navigate or to open a system picker or the share sheet.
 */
export function BottomSheet({title, footer, children, ...modalProps}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <SheetModal label={title} {...modalProps}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.keyboardArea, {marginTop: insets.top}]}>
        <View
          collapsable={false}
          onAccessibilityEscape={modalProps.onClose}
          style={[
            styles.sheet,
            !modalProps.isVisible && styles.closing,
            {paddingBottom: insets.bottom},
          ]}>
          <SheetHeader title={title} onClose={modalProps.onClose} />
          <SheetBody>{children}</SheetBody>
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    keyboardArea: {flexShrink: 1, paddingTop: spacing.xl},
    sheet: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      borderTopWidth: 1,
      flexShrink: 1,
    },
    closing: {pointerEvents: 'none'},
    header: {padding: spacing.sm, paddingLeft: spacing.lg},
    title: {paddingVertical: spacing.sm},
    content: {padding: spacing.lg, paddingTop: 1, paddingBottom: spacing.sm},
    body: {marginBottom: spacing.sm},
    footer: {paddingBottom: spacing.md, paddingHorizontal: spacing.lg},
  });
