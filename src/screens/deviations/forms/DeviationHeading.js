import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {getDeviationHeading} from '@domain/deviations/descriptions';
import {translatePresetTitle} from '@domain/presets';
import {TYPE_APPEARANCES} from '../appearances';

/** Names the deviation that a form is about. */
export function DeviationHeading({deviation}) {
  const {t} = useTranslation();
  return (
    <ListRow
      accessible
      isFlush
      leading={<AccentIcon {...TYPE_APPEARANCES[deviation.type]} />}
      title={translatePresetTitle(t, deviation.title)}
      subtitle={getDeviationHeading(t, deviation)}
    />
  );
}
