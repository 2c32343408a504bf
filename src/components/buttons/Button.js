import {StyleSheet} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Spinner} from '../feedback/Spinner';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';
import {Touchable} from './Touchable';

// A Norwegian compound such as "sikkerhetsdatablad" still fits on one line.
const MAX_LABEL_FONT_SCALE = 1.75;

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'link',
  destructive: 'onPrimary',
  text: 'link',
  dangerText: 'danger',
  hero: 'heroEnd',
  heroSecondary: 'onPrimary',
};

/**
 * @param {object} props Other props go to `Touchable`.
 * @param {string} props.label
 * @param {keyof typeof CONTENT_COLORS} [props.variant] The hero variants are for a `HeroCard`.
 * @param {string} [props.icon]
 * @param {boolean} [props.isCompact] 48 dp high instead of 56, for buttons inside content.
 * @param {boolean} [props.isFlexible] Shares the width of a `Row` with other buttons. A primary one takes the most.
 * @param {boolean} [props.isLoading]
 */
export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isLoading,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const color = CONTENT_COLORS[variant];
  const isText = variant === 'text' || variant === 'dangerText';
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        styles[variant],
        (isCompact || isText) && styles.compact,
        isFlexible && styles.flexible,
        isFlexible && variant === 'primary' && styles.wide,
        style,
      ]}
      {...props}>
      {({isBusy}) => (
        <>
          {isBusy || isLoading ? (
            <Spinner color={color} />
          ) : (
            icon && <Icon name={icon} color={color} />
          )}
          <AppText
            variant={isText ? 'label' : 'heading'}
            color={color}
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const createStyles = ({colors, radii, sizes, spacing}) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      borderRadius: radii.card,
      flexDirection: 'row',
      gap: spacing.sm,
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: sizes.primaryAction,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
    compact: {minHeight: sizes.touchTarget},
    flexible: {flexGrow: 1, flexShrink: 1},
    wide: {flexGrow: 4},
    primary: {backgroundColor: colors.primary},
    secondary: {
      backgroundColor: colors.surface,
      borderColor: colors.link,
      borderWidth: 1,
    },
    destructive: {backgroundColor: colors.destructive},
    hero: {backgroundColor: colors.onPrimary},
    heroSecondary: {backgroundColor: colors.heroOverlay},
  });
