import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/bottomSheets/BottomSheet';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {KIND_ICONS} from '../kinds';

/** Opens when mounted, and calls `onClosed` with the chosen one of `kinds`, or with null. */
export function KindSheet({kinds, onClosed}) {
  const {t} = useTranslation();
  const [chosenKind, setChosenKind] = useState(undefined);
  return (
    <BottomSheet
      isVisible={chosenKind === undefined}
      title={t('safetyForms.chooseKind')}
      onClose={() => setChosenKind(null)}
      onHidden={() => onClosed(chosenKind)}>
      <RowGroup>
        {kinds.map(kind => (
          <ListRow
            key={kind}
            leading={
              <AccentIcon icon={KIND_ICONS[kind]} accent="safetyForms" />
            }
            title={t(`safetyForms.kinds.${kind}`)}
            subtitle={t(`safetyForms.kindHints.${kind}`)}
            onPress={() => setChosenKind(kind)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
