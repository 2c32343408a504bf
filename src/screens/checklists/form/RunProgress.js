import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ProgressBar} from '@components/feedback/ProgressBar';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {countAnsweredItems} from '@domain/checklists/answers';
import {useStyles} from '@providers/ThemeProvider';
import {useRunTarget} from '../useRunTarget';

export function RunProgress() {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {values} = useFormikContext();
  const target = useRunTarget(values);
  const number = countAnsweredItems(values.answers);
  const total = values.answers.length;
  return (
    <Stack gap="sm" style={styles.progress}>
      <Row>
        <AppText variant="caption" color="muted" numberOfLines={1} isFlexible>
          {target || t('checklists.answered')}
        </AppText>
        <AppText variant="label">
          {t('checklists.progress', {number, total})}
        </AppText>
      </Row>
      <ProgressBar fraction={number / total} label={t('checklists.answered')} />
    </Stack>
  );
}

const createStyles = ({spacing}) =>
  StyleSheet.create({
    progress: {paddingBottom: spacing.md, paddingHorizontal: spacing.lg},
  });
