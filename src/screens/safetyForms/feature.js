import {getTabDestination, TAB_ROUTES} from '@navigation/routes';
import {listFormsAwaitingSignature} from '@redux/safetyForms/formReads';
import {SafetyFormScreen} from './detail/SafetyFormScreen';
import {SafetyFormEditorScreen} from './editor/SafetyFormEditorScreen';
import {KIND_ICONS} from './kinds';
import {formPresenter, signaturePresenter} from './presenters';
import {SAFETY_FORM_ROUTES} from './routes';
import {AwaitingSignatureRow} from './SafetyFormRow';

/** @type {import('@navigation/features').Feature} */
export const safetyFormsFeature = {
  screens: {
    [SAFETY_FORM_ROUTES.detail]: SafetyFormScreen,
    [SAFETY_FORM_ROUTES.editor]: SafetyFormEditorScreen,
  },
  tiles: [
    {
      labelKey: 'safetyForms.kinds.sja',
      icon: KIND_ICONS.sja,
      accent: 'safetyForms',
      destination: getTabDestination(TAB_ROUTES.safety, {section: 'sja'}),
      section: 'modules',
      isOnHome: true,
    },
    {
      labelKey: 'safetyForms.roundsAndMeetings',
      icon: KIND_ICONS.hseMeeting,
      accent: 'safetyForms',
      destination: getTabDestination(TAB_ROUTES.safety, {section: 'meetings'}),
      section: 'modules',
    },
  ],
  attentionSources: [
    {
      name: 'safetyForms',
      entities: ['safetyForm', 'safetyFormSignature'],
      listItems: ({reader}, {user}) =>
        listFormsAwaitingSignature(reader, user.id),
      Row: AwaitingSignatureRow,
    },
  ],
  recordPresenters: {
    safetyForm: formPresenter,
    safetyFormSignature: signaturePresenter,
  },
};
