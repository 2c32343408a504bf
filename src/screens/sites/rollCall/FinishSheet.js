import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import * as yup from 'yup';
import {Banner} from '@components/feedback/Banner';
import {SubmitButton} from '@components/forms/Form';
import {FormSheet} from '@components/forms/FormSheet';
import {TextField} from '@components/forms/TextField';
import {describeOutcome, listMissingPeople} from '@domain/sites/rollCall';
import {text} from '@domain/validation';
import {useToast} from '@providers/ToastProvider';
import {finishRollCall} from '@redux/sites/rollCalls';
import {SITE_ROUTES} from '../routes';

const schema = yup.object({note: text});

/** Names who is still missing, saves the roll call and replaces the screen with its result. */
export function FinishSheet({rollCall, onDismissed}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const {tone, icon, label} = describeOutcome(t, rollCall);
  const names = listMissingPeople(rollCall)
    .map(person => person.name)
    .join(', ');

  const saveResult = async ({note}) => {
    await dispatch(finishRollCall(rollCall, note));
    showToast(t('common.saved'));
    setIsSaved(true);
  };
  const openResult = () =>
    navigation.replace(SITE_ROUTES.rollCallResult, {rollCallId: rollCall.id});
  return (
    <FormSheet
      title={t('sites.rollCall.finishTitle')}
      initialValues={{note: ''}}
      schema={schema}
      onSubmit={saveResult}
      onClosed={isSaved ? openResult : onDismissed}
      footer={<SubmitButton icon="check" label={t('sites.rollCall.save')} />}>
      <Banner
        tone={tone}
        icon={icon}
        message={names ? t('sites.rollCall.stillMissing', {names}) : label}
      />
      <TextField
        multiline
        name="note"
        label={t('sites.rollCall.note')}
        hint={t('sites.rollCall.noteHint')}
      />
    </FormSheet>
  );
}
