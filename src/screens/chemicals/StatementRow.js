import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '@components/buttons/Touchable';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {explainStatement} from '@domain/chemicals/explanations';
import {parseStatement} from '@domain/chemicals/statements';
import {useStyles} from '@providers/ThemeProvider';

/** A statement's code and wording over its plain explanation. With `onPress` it is an edit button. */
export function StatementRow({statement, ...props}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {codes, wording} = parseStatement(statement);
  const explanation = explainStatement(t, statement);
  const Container = props.onPress ? Touchable : View;
  return (
    <Container accessible style={styles.row} {...props}>
      {codes.length > 0 && (
        <StatusBadge tone="neutral" label={codes.join('\n')} />
      )}
      <View style={styles.texts}>
        {wording ? <AppText>{wording}</AppText> : null}
        {explanation ? (
          <AppText variant="caption" color="muted">
            {explanation}
          </AppText>
        ) : null}
      </View>
      {props.onPress && <Icon name="pencil-outline" color="muted" />}
    </Container>
  );
}

const createStyles = ({spacing, isTextLarge}) =>
  StyleSheet.create({
    row: {
      alignItems: 'flex-start',
      columnGap: spacing.md,
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingVertical: spacing.md,
    },
    texts: {
      flexBasis: isTextLarge ? '80%' : 0,
      flexGrow: 1,
      gap: 2,
      paddingTop: 2,
    },
  });
