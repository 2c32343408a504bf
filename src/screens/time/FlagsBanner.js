import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {joinTexts} from '@domain/text';
import {useFormat} from '@hooks/useFormat';
import {describeFlags} from '@translations/time/flagTexts';

/** Working-time flags under an optional `heading`, or nothing if there are none. Other props go to `Banner`. */
export function FlagsBanner({flags, heading, dayStyle = 'weekday', ...props}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  if (flags.length === 0) {
    return null;
  }
  const sentences = describeFlags(flags, t, date => formatDate(date, dayStyle));
  return (
    <Banner
      tone="warning"
      message={joinTexts([heading, ...sentences], '\n')}
      {...props}
    />
  );
}
