import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Row} from '@components/layout/Stack';
import {listNextActions} from '@domain/deviations/deviation';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useToast} from '@providers/ToastProvider';
import {
  saveDeviationStatus,
  startWork,
} from '@redux/deviations/deviationWrites';
import {DEVIATION_ROUTES} from '../routes';

/** Returns the icon and handler of each action. */
function useActionProps(deviation) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const openForm = route =>
    navigation.navigate(route, {deviationId: deviation.id});

  const markInProgress = async () => {
    await dispatch(startWork(deviation));
    showToast(t('deviations.started'));
  };
  const reopenDeviation = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deviations.reopenTitle'),
      message: t('deviations.reopenMessage'),
      confirmLabel: t('deviations.actions.reopen'),
    });
    if (isConfirmed) {
      await dispatch(saveDeviationStatus(deviation, 'open'));
      showToast(t('deviations.reopened'));
    }
  };
  return {
    start: {icon: 'progress-wrench', onPress: markInProgress},
    reopen: {icon: 'restore', onPress: reopenDeviation},
    comment: {
      icon: 'comment-plus-outline',
      onPress: () => openForm(DEVIATION_ROUTES.comment),
    },
    assign: {
      icon: 'account-arrow-right-outline',
      onPress: () => openForm(DEVIATION_ROUTES.followUp),
    },
    close: {
      icon: 'check',
      onPress: () => openForm(DEVIATION_ROUTES.closing),
    },
  };
}

export function DeviationActions({deviation}) {
  const {t} = useTranslation();
  const propsByAction = useActionProps(deviation);
  const [primary, secondary] = listNextActions(deviation, useCurrentUser());
  return (
    <Row wraps>
      {secondary && (
        <Button
          isFlexible
          variant="secondary"
          label={t(`deviations.actions.${secondary}`)}
          onPress={propsByAction[secondary].onPress}
        />
      )}
      <Button
        isFlexible
        label={t(`deviations.actions.${primary}`)}
        {...propsByAction[primary]}
      />
    </Row>
  );
}
