import {useTranslation} from 'react-i18next';
import {joinTexts} from '@domain/text';
import {useRecord} from '@redux/records';
import {formatSignedDuration} from '@translations/formatters';
import {APPROVAL_ROUTES} from './routes';

function useDescription({userId, kind, amountMin, reason}) {
  const {t} = useTranslation();
  const user = useRecord('user', userId);
  return {
    title: joinTexts([t('time.bank'), user?.name], ', '),
    subtitle: `${t(`time.bankLines.${kind}`)} · ${formatSignedDuration(amountMin)}`,
    details: [reason],
  };
}

/** @type {import('@navigation/features').RecordPresenter} */
export const adjustmentPresenter = {
  icon: 'piggy-bank-outline',
  accent: 'hours',
  useDescription,
  getEditDestination: ({id}) => [
    APPROVAL_ROUTES.bankAdjustment,
    {adjustmentId: id},
  ],
};
