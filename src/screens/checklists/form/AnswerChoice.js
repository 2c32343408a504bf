import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@components/buttons/IconButton';
import {Banner} from '@components/feedback/Banner';
import {ChoiceGroup} from '@components/inputs/ChoiceGroup';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {ANSWER_TONES, ANSWER_VALUES} from '@domain/checklists/answers';
import {useTheme} from '@providers/ThemeProvider';
import {ANSWER_ICONS, CRITICAL_ICON} from '../appearances';
import {CriticalBadge} from '../CriticalBadge';

/**
 * An item's text and its three answers. Every prop is a primitive or a stable function,
 * so that answering one item of a long checklist does not render the others again.
 */
export const AnswerChoice = memo(
  ({
    name,
    title,
    value,
    isCritical,
    subject,
    hasDetails,
    shouldValidate,
    setFieldValue,
    setIsExpanded,
  }) => {
    const {t} = useTranslation();
    const {isTextLarge} = useTheme();
    return (
      <>
        <Stack gap="xs">
          <Row>
            <AppText variant="rowTitle" isFlexible>
              {title}
            </AppText>
            <View style={styles.detailsButton}>
              {!hasDetails && (
                <IconButton
                  icon="comment-plus-outline"
                  size={22}
                  color="muted"
                  label={t('checklists.addDetails')}
                  onPress={() => setIsExpanded(true)}
                />
              )}
            </View>
          </Row>
          {isCritical && (
            <Row wraps={isTextLarge}>
              <CriticalBadge />
              <AppText variant="caption" color="muted">
                {t(`checklists.criticalHints.${subject}`)}
              </AppText>
            </Row>
          )}
        </Stack>
        <ChoiceGroup
          isDense
          label={title}
          options={ANSWER_VALUES.map(option => ({
            value: option,
            label: t(`checklists.values.${option}`),
            icon: ANSWER_ICONS[option],
            tone: ANSWER_TONES[option],
          }))}
          value={value}
          onChange={option => {
            setFieldValue(name, option, shouldValidate);
          }}
        />
        {isCritical && value === 'notOk' && (
          <Banner
            tone="danger"
            icon={CRITICAL_ICON}
            message={t(`checklists.criticalWarnings.${subject}`)}
          />
        )}
      </>
    );
  },
);

// The touch target extends into the card's padding, and keeps its width so that the title never reflows.
const styles = StyleSheet.create({
  detailsButton: {
    alignSelf: 'flex-start',
    margin: -13,
    marginLeft: -8,
    width: 48,
  },
});
