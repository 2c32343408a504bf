import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {sumBy} from '@utils/collections';
import {AppText} from '../text/AppText';

const PLOT_HEIGHT = 88;

/**
 * Stacked bars.
 *
 * @param {object} props
 * @param {{key: string, label: string, valueLabel?: string, description: string, isCurrent?: boolean, segments: {value: number, color: string}[]}[]} props.bars
 *   Segments run bottom to top, `valueLabel` appears above them, and `description` is what a screen reader says.
 * @param {number} [props.minScale] The value of a full-height bar, unless one is higher.
 */
export function BarChart({bars, minScale = 1}) {
  const styles = useStyles(createStyles);
  const totals = bars.map(bar => sumBy(bar.segments, segment => segment.value));
  const scale = Math.max(minScale, ...totals);
  return (
    <View style={styles.chart}>
      {bars.map(bar => (
        <View
          key={bar.key}
          accessible
          role="img"
          aria-label={bar.description}
          style={styles.column}>
          <View style={styles.plot}>
            {bar.valueLabel ? (
              <View style={styles.value}>
                <AppText
                  variant="badge"
                  align="center"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.3}>
                  {bar.valueLabel}
                </AppText>
              </View>
            ) : null}
            <View style={styles.bar}>
              {bar.segments.map(({value, color}) => (
                <View
                  key={color}
                  style={{
                    backgroundColor: color,
                    height: Math.round((value / scale) * PLOT_HEIGHT),
                  }}
                />
              ))}
            </View>
          </View>
          <AppText
            variant={bar.isCurrent ? 'captionStrong' : 'caption'}
            color={bar.isCurrent ? 'link' : 'muted'}
            align="center"
            maxFontSizeMultiplier={1.3}>
            {bar.label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({colors, spacing}) =>
  StyleSheet.create({
    chart: {flexDirection: 'row', gap: spacing.sm},
    column: {flex: 1, gap: spacing.xs},
    plot: {flexGrow: 1, justifyContent: 'flex-end', minHeight: PLOT_HEIGHT},
    value: {marginHorizontal: -spacing.xs},
    bar: {
      backgroundColor: colors.neutralTint,
      borderRadius: 7,
      flexDirection: 'column-reverse',
      minHeight: 5,
      overflow: 'hidden',
    },
  });
