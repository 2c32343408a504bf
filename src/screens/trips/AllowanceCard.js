import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '@components/cards/Card';
import {Row, SplitRow, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {
  MILEAGE_RATE_FIELDS,
  PER_DIEM_RATE_FIELDS,
  sumTotalNok,
} from '@domain/trips/allowance';
import {getPerDiemBasis, getYear} from '@domain/trips/trips';
import {useStyles} from '@providers/ThemeProvider';
import {MissingRates} from './MissingRates';
import {useTripFormat} from './useTripFormat';

function LineRow({label, calculation, amount}) {
  return (
    <SplitRow accessible>
      <Stack gap="none">
        <AppText variant="option">{label}</AppText>
        <AppText variant="caption" color="muted">
          {calculation}
        </AppText>
      </Stack>
      <AppText variant="strong">{amount}</AppText>
    </SplitRow>
  );
}

/** It renders nothing for a single line, which is its own subtotal. */
function Subtotal({label, kroner, lines}) {
  const {formatAmount} = useTripFormat();
  return lines.length > 1 ? (
    <SplitRow accessible>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="captionStrong">{formatAmount(kroner)}</AppText>
    </SplitRow>
  ) : null;
}

function Calculation({trip}) {
  const {t} = useTranslation();
  const {describeLine, formatAmount, formatKroner} = useTripFormat();
  const styles = useStyles(createStyles);
  if (!trip) {
    return <AppText color="muted">{t('trips.calculationHint')}</AppText>;
  }
  if (!trip.rates) {
    return <MissingRates year={getYear(trip.date)} />;
  }
  return (
    <>
      {trip.allowanceLines.map(line => (
        <LineRow
          key={`${line.kind}/${line.mealDeductionPercent}`}
          amount={formatAmount(line.amountNok)}
          {...describeLine(line, trip)}
        />
      ))}
      {getPerDiemBasis(trip).dayCount === 0 && (
        <LineRow
          label={t('trips.perDiem')}
          calculation={t('trips.tooShortForPerDiem')}
          amount={formatAmount(0)}
        />
      )}
      <Stack gap="xs" style={styles.totals}>
        <Subtotal
          label={t('trips.mileageTotal')}
          kroner={trip.mileageNok}
          lines={trip.allowanceLines.filter(
            ({kind}) => kind in MILEAGE_RATE_FIELDS,
          )}
        />
        <Subtotal
          label={t('trips.perDiemTotal')}
          kroner={trip.perDiemNok}
          lines={trip.allowanceLines.filter(
            ({kind}) => kind in PER_DIEM_RATE_FIELDS,
          )}
        />
        <Row accessible wraps style={styles.total}>
          <AppText variant="heading">{t('common.total')}</AppText>
          <AppText variant="figure">
            {formatKroner(sumTotalNok([trip]))}
          </AppText>
        </Row>
      </Stack>
    </>
  );
}

/**
 * The itemized allowance of a trip.
 *
 * @param {{trip: import('@domain/trips/trips').Trip | null, isInForm?: boolean}} props
 *   `trip` is null while a form lacks what the calculation needs.
 */
export function AllowanceCard({trip, isInForm}) {
  const styles = useStyles(createStyles);
  return (
    <Card style={[styles.card, isInForm && styles.tinted]}>
      <Calculation trip={trip} />
    </Card>
  );
}

const createStyles = ({colors, spacing}) =>
  StyleSheet.create({
    card: {gap: spacing.sm},
    tinted: {backgroundColor: colors.input},
    totals: {
      borderTopColor: colors.border,
      borderTopWidth: 1,
      paddingTop: spacing.sm,
    },
    total: {justifyContent: 'space-between'},
  });
