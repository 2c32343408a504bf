import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';

/** A status on its own line in the subtitle of a row in which a badge does not fit. */
export function SubtitleWarning({tone = 'warning', icon, text}) {
  return (
    <AppText variant="captionStrong" color={tone}>
      {'\n'}
      <Icon name={icon} size={15} color={tone} /> {text}
    </AppText>
  );
}
