import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {PhotoListField} from '@components/forms/PhotoField';
import {isIncident} from '@domain/deviations/deviation';
import {commentSchema} from '@domain/deviations/forms';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {saveComment} from '@redux/deviations/deviationWrites';
import {createId} from '@utils/ids';
import {DeviationBoundary} from '../DeviationBoundary';
import {DeviationHeading} from './DeviationHeading';
import {SentenceField} from './PresetFields';

function CommentForm({deviation, refusedComment}) {
  const {t} = useTranslation();
  const saveAndGoBack = useSaveAndGoBack();
  const [id] = useState(createId);
  const isConfidential = isIncident(deviation);
  return (
    <FormScreen
      title={t('deviations.addComment')}
      draftKey={`deviationEvent/${refusedComment?.id ?? `new-${deviation.id}`}`}
      initialValues={
        refusedComment ?? {id, text: '', photoKeys: [], isConfidential}
      }
      schema={commentSchema}
      onSubmit={values =>
        saveAndGoBack(
          saveComment(deviation, values),
          t('deviations.commentAdded'),
        )
      }
      footer={
        <SubmitButton icon="send-outline" label={t('deviations.sendComment')} />
      }>
      <DeviationHeading deviation={deviation} />
      <SentenceField
        name="text"
        label={t('deviations.events.comment')}
        hint={t(
          isConfidential
            ? 'deviations.incidentReaders'
            : 'deviations.commentReaders',
        )}
        presetsKey="deviations.commentPresets"
      />
      <PhotoListField name="photoKeys" />
    </FormScreen>
  );
}

export function CommentScreen({route}) {
  return (
    <DeviationBoundary route={route}>
      {deviation => (
        <CommentForm
          deviation={deviation}
          refusedComment={route.params.comment}
        />
      )}
    </DeviationBoundary>
  );
}
