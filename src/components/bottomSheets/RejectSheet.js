import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {text} from '@domain/validation';
import {SubmitButton} from '../forms/Form';
import {FormSheet} from '../forms/FormSheet';
import {TextField} from '../forms/TextField';
import {SuggestionChips} from '../inputs/SuggestionChips';

const schema = yup.object({reason: text.required('errors.reason_required')});

/**
 * Asks for the reason of a rejection. It is open while mounted.
 *
 * @param {{title: string, suggestions?: string[], onReject: (reason: string) => Promise<void>, onClosed: () => void}} props
 */
export function RejectSheet({title, suggestions, onReject, onClosed}) {
  const {t} = useTranslation();
  return (
    <FormSheet
      title={title}
      initialValues={{reason: ''}}
      schema={schema}
      onSubmit={({reason}) => onReject(reason)}
      onClosed={onClosed}
      footer={
        <SubmitButton
          variant="destructive"
          icon="undo-variant"
          label={t('review.sendBack')}
        />
      }>
      {({values, setFieldValue}) => (
        <>
          <TextField
            multiline
            name="reason"
            label={t('review.reason')}
            hint={t('review.reasonHint')}
          />
          {suggestions && (
            <SuggestionChips
              suggestions={suggestions}
              onSelect={suggestion =>
                setFieldValue(
                  'reason',
                  `${values.reason}\n${suggestion}`.trim(),
                )
              }
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
