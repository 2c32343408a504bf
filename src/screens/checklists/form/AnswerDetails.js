import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {PermissionBanner} from '@components/feedback/PermissionBanner';
import {CheckboxField} from '@components/forms/CheckboxField';
import {EmployeeField} from '@components/forms/EmployeeField';
import {useFormField} from '@components/forms/FieldFrame';
import {PhotoListField} from '@components/forms/PhotoField';
import {TextField} from '@components/forms/TextField';
import {Row} from '@components/layout/Stack';
import {isFailed} from '@domain/checklists/answers';
import {MAX_PHOTO_COUNT} from '@domain/media';
import {usePhotoPicker} from '@hooks/usePhotoPicker';

/** The comment and photos of the answer at `name`, and the deviation that a failed one can report. */
export function AnswerDetails({name, answer, onCommentChange}) {
  const {t} = useTranslation();
  const photosField = useFormField(`${name}.photoKeys`);
  const deviationField = useFormField(`${name}.hasDeviation`);
  const {takePhoto, isCameraDenied} = usePhotoPicker(MAX_PHOTO_COUNT);
  const [hasOpenedCamera, setHasOpenedCamera] = useState(false);

  const commentLabel = t(
    isFailed(answer) ? 'checklists.whatIsWrong' : 'checklists.comment',
  );
  const showsPhotos = hasOpenedCamera || answer.photoKeys.length > 0;
  const offersDeviation = isFailed(answer) && !answer.hasDeviation;
  const takeFirstPhoto = async () => {
    photosField.setValue(await takePhoto());
    setHasOpenedCamera(true);
  };
  return (
    <>
      <TextField
        multiline
        name={`${name}.comment`}
        aria-label={commentLabel}
        placeholder={commentLabel}
        onChangeText={onCommentChange}
      />
      {showsPhotos && <PhotoListField name={`${name}.photoKeys`} />}
      {isCameraDenied && (
        <PermissionBanner
          icon="camera-off-outline"
          message={t('media.cameraDenied')}
        />
      )}
      {(!showsPhotos || offersDeviation) && (
        <Row wraps>
          {!showsPhotos && (
            <Button
              isCompact
              isFlexible
              variant="secondary"
              icon="camera-outline"
              label={t('checklists.photo')}
              onPress={takeFirstPhoto}
            />
          )}
          {offersDeviation && (
            <Button
              isCompact
              isFlexible
              variant="secondary"
              icon="alert-outline"
              label={t('checklists.deviation')}
              onPress={() => deviationField.setValue(true)}
            />
          )}
        </Row>
      )}
      {isFailed(answer) && answer.hasDeviation && (
        <>
          <CheckboxField
            name={`${name}.hasDeviation`}
            label={t('checklists.reportDeviation')}
            hint={t('checklists.reportDeviationHint')}
          />
          <EmployeeField
            name={`${name}.assigneeId`}
            label={t('checklists.assignee')}
            noneLabel={t('checklists.unassigned')}
          />
        </>
      )}
    </>
  );
}
