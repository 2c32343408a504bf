import {useNavigation} from '@react-navigation/native';
import {CHECKLIST_ROUTES} from '@screens/checklists/routes';

/** Returns a function that opens the check of `machine` with a template. */
export function useStartCheck(machine) {
  const navigation = useNavigation();
  return templateId =>
    navigation.navigate(CHECKLIST_ROUTES.form, {
      templateId,
      machineId: machine.id,
    });
}
