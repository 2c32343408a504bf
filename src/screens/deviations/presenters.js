import {useTranslation} from 'react-i18next';
import {listReportTexts} from '@domain/deviations/descriptions';
import {translatePresetSentences, translatePresetTitle} from '@domain/presets';
import {joinTexts} from '@domain/text';
import {useRecord} from '@redux/records';
import {DEVIATION_ROUTES, getDeviationDestination} from './routes';
import {useDueText} from './useDueText';

function useDeviationDescription(deviation) {
  const {t} = useTranslation();
  const {type, status, photoKeys} = deviation;
  const assignee = useRecord('user', deviation.assigneeId);
  return {
    title: translatePresetTitle(t, deviation.title),
    subtitle: `${t(`deviations.types.${type}`)} · ${t(`deviations.statuses.${status}`)}`,
    details: [
      ...listReportTexts(t, deviation).map(([, text]) => text),
      deviation.locationText,
      photoKeys.length > 0 &&
        t('deviations.photoCount', {count: photoKeys.length}),
      assignee?.name,
      useDueText(deviation),
      translatePresetSentences(t, deviation.correctiveAction),
    ].filter(Boolean),
  };
}

function useCommentDescription(comment) {
  const {t} = useTranslation();
  const deviation = useRecord('deviation', comment.deviationId);
  return {
    title: joinTexts([t('deviations.events.comment'), deviation?.title]),
    subtitle:
      comment.text ||
      t('deviations.photoCount', {count: comment.photoKeys.length}),
  };
}

/** @type {import('@navigation/features').RecordPresenter} */
export const deviationPresenter = {
  icon: 'alert-outline',
  accent: 'deviations',
  useDescription: useDeviationDescription,
  // The detail screen offers whichever form the user may fill in.
  getEditDestination: ({id, version}) =>
    version
      ? getDeviationDestination(id)
      : [DEVIATION_ROUTES.form, {deviationId: id}],
};

/** @type {import('@navigation/features').RecordPresenter} */
export const commentPresenter = {
  icon: 'comment-text-outline',
  accent: 'deviations',
  useDescription: useCommentDescription,
  getEditDestination: comment => [
    DEVIATION_ROUTES.comment,
    {deviationId: comment.deviationId, comment},
  ],
};
