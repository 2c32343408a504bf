import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {isCriticalFailure} from '@domain/checklists/answers';
import {translateStarterText} from '@domain/checklists/starterTexts';
import {joinTexts} from '@domain/text';
import {useFormat} from '@hooks/useFormat';
import {useRecord} from '@redux/records';

/** The critical items that failed in one check, with who found them and when. */
export function CriticalFailures({run}) {
  const {t, i18n} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  const author = useRecord('user', run.userId);
  return (
    <Stack gap="xs">
      {run.answers.filter(isCriticalFailure).map(({itemId, text, comment}) => (
        <View key={itemId}>
          <AppText variant="rowTitle" color="danger">
            {translateStarterText(text, i18n.language)}
          </AppText>
          <AppText>{comment}</AppText>
        </View>
      ))}
      <AppText variant="caption" color="muted">
        {joinTexts([author?.name, formatRelativeDateTime(run.submittedAt)])}
      </AppText>
      {run.syncState !== 'synced' && (
        <AppText variant="captionStrong" color="warning">
          {t('machines.failureNotSent')}
        </AppText>
      )}
    </Stack>
  );
}
