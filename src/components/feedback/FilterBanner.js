import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';

/** Names a filter that was set in a sheet, and clears it. Renders nothing without a `description`. */
export function FilterBanner({description, onClear}) {
  const {t} = useTranslation();
  return description ? (
    <Banner
      tone="info"
      icon="filter-variant"
      message={description}
      actionLabel={t('common.clearFilter')}
      onPress={onClear}
    />
  ) : null;
}
