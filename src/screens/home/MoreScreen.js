import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {SectionHeader} from '@components/layout/SectionHeader';
import {groupBy} from '@utils/collections';
import {ModuleGrid} from './ModuleGrid';
import {useTiles} from './useTiles';

const ROW_SECTIONS = ['administration', 'account'];

export function MoreScreen({navigation}) {
  const {t} = useTranslation();
  const tilesBySection = groupBy(useTiles(), tile => tile.section);
  const sections = ROW_SECTIONS.filter(section => tilesBySection.has(section));
  return (
    <Screen title={t('more.title')}>
      <ScrollBody>
        <ModuleGrid tiles={tilesBySection.get('modules')} />
        {sections.map(section => (
          <Fragment key={section}>
            <SectionHeader title={t(`more.sections.${section}`)} />
            <RowGroup>
              {tilesBySection.get(section).map(tile => (
                <ListRow
                  key={tile.labelKey}
                  leading={<AccentIcon icon={tile.icon} accent={tile.accent} />}
                  title={t(tile.labelKey)}
                  onPress={() => navigation.navigate(...tile.destination)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
