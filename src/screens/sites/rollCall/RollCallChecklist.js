import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {VirtualList} from '@components/lists/VirtualList';
import {listAccountedPeople} from '@domain/sites/rollCall';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {RollCallRow} from './RollCallRow';

const REORDER_DELAY_MS = 1500;

/**
 * One checkbox for each person, the missing first. Reordering is debounced by `REORDER_DELAY_MS`:
 * otherwise a double tap would toggle the row that moves to the tapped position.
 */
export function RollCallChecklist({rollCall, header, onToggle}) {
  const {t} = useTranslation();
  const movedIds = useDebouncedValue(
    listAccountedPeople(rollCall)
      .map(person => person.id)
      .join(),
    REORDER_DELAY_MS,
  ).split(',');
  const isMoved = person => movedIds.includes(person.id);
  return (
    <VirtualList
      isGrouped
      header={header}
      items={[
        ...rollCall.people.filter(person => !isMoved(person)),
        ...rollCall.people.filter(isMoved),
      ]}
      getSectionTitle={person =>
        t(
          isMoved(person)
            ? 'sites.rollCall.accounted'
            : 'sites.rollCall.missing',
        )
      }
      renderItem={person => (
        <RollCallRow
          person={person}
          role="checkbox"
          aria-checked={Boolean(person.accountedAt)}
          onPress={() => onToggle(person)}
        />
      )}
      empty={
        <EmptyState
          icon="account-group-outline"
          accent="sites"
          title={t('sites.now.emptyTitle')}
          message={t('sites.rollCall.nobodyHint')}
        />
      }
    />
  );
}
