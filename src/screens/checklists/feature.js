import {getTabDestination, TAB_ROUTES} from '@navigation/routes';
import {RUN_DRAFT_ENTITIES} from '@redux/checklists/queries';
import {listRunDrafts} from '@redux/checklists/runDrafts';
import {DraftRow} from './DraftRows';
import {RunFormScreen} from './form/RunFormScreen';
import {runPresenter, templatePresenter} from './presenters';
import {CHECKLIST_ROUTES} from './routes';
import {RunScreen} from './run/RunScreen';
import {StartScreen} from './StartScreen';
import {LibraryScreen} from './templates/LibraryScreen';
import {TemplateEditorScreen} from './templates/TemplateEditorScreen';
import {TemplateScreen} from './templates/TemplateScreen';
import {TemplatesScreen} from './templates/TemplatesScreen';

/** @type {import('@navigation/features').Feature} */
export const checklistsFeature = {
  screens: {
    [CHECKLIST_ROUTES.start]: StartScreen,
    [CHECKLIST_ROUTES.form]: RunFormScreen,
    [CHECKLIST_ROUTES.run]: RunScreen,
    [CHECKLIST_ROUTES.templates]: TemplatesScreen,
    [CHECKLIST_ROUTES.template]: TemplateScreen,
    [CHECKLIST_ROUTES.templateEditor]: TemplateEditorScreen,
    [CHECKLIST_ROUTES.library]: LibraryScreen,
  },
  tiles: [
    {
      labelKey: 'checklists.title',
      icon: 'clipboard-check-outline',
      accent: 'checklists',
      destination: getTabDestination(TAB_ROUTES.safety, {
        section: 'checklists',
      }),
      section: 'modules',
      isOnHome: true,
    },
    {
      labelKey: 'checklists.templates.title',
      icon: 'clipboard-edit-outline',
      accent: 'checklists',
      destination: [CHECKLIST_ROUTES.templates],
      section: 'administration',
      minimumRole: 'supervisor',
    },
  ],
  attentionSources: [
    {
      name: 'checklistDrafts',
      entities: RUN_DRAFT_ENTITIES,
      listItems: listRunDrafts,
      Row: ({item}) => <DraftRow draft={item} />,
    },
  ],
  recordPresenters: {
    checklistRun: runPresenter,
    checklistTemplate: templatePresenter,
  },
};
