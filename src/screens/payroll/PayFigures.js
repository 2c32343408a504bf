import {AppText} from '@components/text/AppText';
import {usePayrollFormat} from './usePayrollFormat';

/** A formatted quantity over an amount, unless that is 0, to end a row. */
export function PayFigures({quantity, kroner}) {
  const {formatKroner} = usePayrollFormat();
  return (
    <>
      <AppText variant="heading">{quantity}</AppText>
      {kroner !== 0 && (
        <AppText variant="caption" color="muted">
          {formatKroner(kroner)}
        </AppText>
      )}
    </>
  );
}
