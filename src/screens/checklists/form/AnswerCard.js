import {useFormikContext} from 'formik';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '@components/cards/Card';
import {FormFieldError, useFormField} from '@components/forms/FieldFrame';
import {isFailed} from '@domain/checklists/answers';
import {useStyles} from '@providers/ThemeProvider';
import {useStarterText} from '../useStarterText';
import {AnswerChoice} from './AnswerChoice';
import {AnswerDetails} from './AnswerDetails';

/** @param {{index: number, subject: 'machine' | 'work'}} props */
export function AnswerCard({index, subject}) {
  const styles = useStyles(createStyles);
  const translateText = useStarterText();
  const {values, submitCount, setFieldValue} = useFormikContext();
  const name = `answers.${index}`;
  const valueField = useFormField(`${name}.value`);
  const commentField = useFormField(`${name}.comment`);
  const [isExpanded, setIsExpanded] = useState(false);

  const answer = values.answers[index];
  const title = `${index + 1}. ${translateText(answer.text)}`;
  const invalidField = [valueField, commentField].find(field => field.error);
  const hasDetails =
    isExpanded ||
    isFailed(answer) ||
    answer.comment !== '' ||
    answer.photoKeys.length > 0;
  return (
    <Card
      ref={invalidField?.ref}
      collapsable={false}
      role="group"
      aria-label={title}
      style={invalidField && styles.invalid}>
      <AnswerChoice
        name={`${name}.value`}
        title={title}
        value={answer.value}
        isCritical={answer.isCritical}
        subject={subject}
        hasDetails={hasDetails}
        shouldValidate={submitCount > 0}
        setFieldValue={setFieldValue}
        setIsExpanded={setIsExpanded}
      />
      <FormFieldError field={valueField} />
      {hasDetails && (
        <AnswerDetails
          name={name}
          answer={answer}
          onCommentChange={comment => {
            // Keeps the field open when its last character is deleted.
            setIsExpanded(!isFailed(answer));
            commentField.setValue(comment);
          }}
        />
      )}
    </Card>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    invalid: {
      borderColor: colors.danger,
      boxShadow: `0 0 0 1px ${colors.danger}`,
    },
  });
