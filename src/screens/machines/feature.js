import {getTabDestination, TAB_ROUTES} from '@navigation/routes';
import {machineAttentionSources} from './attentionSources';
import {CheckHistoryScreen} from './CheckHistoryScreen';
import {MachineFormScreen} from './MachineFormScreen';
import {MachineLabelScreen} from './MachineLabelScreen';
import {MachineScreen} from './MachineScreen';
import {MachinesScreen} from './MachinesScreen';
import {MaintenanceScreen} from './MaintenanceScreen';
import {machinePresenter, maintenancePresenter} from './presenters';
import {MACHINE_ROUTES} from './routes';

/** @type {import('@navigation/features').Feature} */
export const machinesFeature = {
  tab: {
    route: TAB_ROUTES.machines,
    labelKey: 'machines.title',
    icon: 'excavator',
    activeIcon: 'excavator',
    Component: MachinesScreen,
  },
  screens: {
    [MACHINE_ROUTES.card]: MachineScreen,
    [MACHINE_ROUTES.form]: MachineFormScreen,
    [MACHINE_ROUTES.history]: CheckHistoryScreen,
    [MACHINE_ROUTES.label]: MachineLabelScreen,
    [MACHINE_ROUTES.maintenance]: MaintenanceScreen,
  },
  tiles: [
    {
      labelKey: 'machines.title',
      icon: 'excavator',
      accent: 'machines',
      destination: getTabDestination(TAB_ROUTES.machines),
      section: 'modules',
      isOnHome: true,
    },
  ],
  attentionSources: machineAttentionSources,
  recordPresenters: {
    machine: machinePresenter,
    maintenance: maintenancePresenter,
  },
};
