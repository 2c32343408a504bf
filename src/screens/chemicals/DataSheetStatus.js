import {useTranslation} from 'react-i18next';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {useHasMediaQuery} from '@redux/media';

const APPEARANCES = {
  loading: {color: 'muted', icon: 'file-document-outline'},
  onPhone: {color: 'success', icon: 'check-circle-outline'},
  notOnPhone: {color: 'warning', icon: 'cloud-download-outline'},
  missing: {color: 'danger', icon: 'file-alert-outline'},
};

function useStatus(sdsKey) {
  const {currentData: isOnPhone} = useHasMediaQuery(sdsKey, {skip: !sdsKey});
  if (!sdsKey) {
    return 'missing';
  }
  if (isOnPhone === undefined) {
    return 'loading';
  }
  return isOnPhone ? 'onPhone' : 'notOnPhone';
}

/** Shows whether a data sheet opens offline. */
export function DataSheetStatus({sdsKey, style}) {
  const {t} = useTranslation();
  const status = useStatus(sdsKey);
  const {color, icon} = APPEARANCES[status];
  return (
    <Row gap="xs" style={style}>
      <Icon name={icon} size={17} color={color} />
      <AppText variant="badge" color={color}>
        {t(`chemicals.sheet.statuses.${status}`)}
      </AppText>
    </Row>
  );
}
