import {useTranslation} from 'react-i18next';
import {Avatar} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {OptionRow} from '@components/inputs/OptionRow';
import {useOpenStaysQuery} from '@redux/sites/queries';

/** A user or guest who can be selected, unless they are already on the site. */
export function PersonOption({person, siteId, isSelected, onPress}) {
  const {t} = useTranslation();
  const {data: stays = []} = useOpenStaysQuery(siteId);
  const rowProps = {
    leading: <Avatar name={person.name} />,
    title: person.name,
    subtitle: person.role
      ? t(`roles.${person.role}`)
      : person.employer || t(`sites.kinds.${person.kind}`),
  };
  return stays.some(stay => stay.person.id === person.id) ? (
    <ListRow
      {...rowProps}
      badges={
        <StatusBadge tone="success" icon="check" label={t('sites.onSite')} />
      }
    />
  ) : (
    <OptionRow
      {...rowProps}
      role="checkbox"
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
