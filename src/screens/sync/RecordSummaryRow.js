import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {PRESENTERS} from './presenters';

/** Shows the presenter's description of `record`. `subtitle` overrides the description's. */
export function RecordSummaryRow({
  entity,
  record,
  isDelete,
  subtitle,
  ...rowProps
}) {
  const {t} = useTranslation();
  const {icon, accent, useDescription} = PRESENTERS[entity];
  const description = useDescription(record);
  return (
    <ListRow
      leading={<AccentIcon icon={icon} accent={accent} />}
      title={
        isDelete
          ? t('sync.deletion', {title: description.title})
          : description.title
      }
      subtitle={subtitle ?? description.subtitle}
      {...rowProps}
    />
  );
}
