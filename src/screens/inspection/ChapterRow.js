import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/text/AppText';
import {CHAPTER_APPEARANCES} from './appearances';

export function ChapterRow({chapter: {name, count}}) {
  const {t} = useTranslation();
  return (
    <ListRow
      accessible
      leading={<AccentIcon {...CHAPTER_APPEARANCES[name]} />}
      title={t(`inspection.chapters.${name}`)}
      subtitle={name === 'deviations' && t('inspection.withoutInjuries')}
      value={
        count > 0 ? (
          <AppText variant="heading">{count}</AppText>
        ) : (
          <AppText color="muted">{t('inspection.none')}</AppText>
        )
      }
    />
  );
}
