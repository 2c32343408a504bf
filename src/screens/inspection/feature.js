import {INSPECTION_APPEARANCE} from './appearances';
import {InspectionScreen} from './InspectionScreen';
import {INSPECTION_ROUTES} from './routes';

/** @type {import('@navigation/features').Feature} */
export const inspectionFeature = {
  screens: {[INSPECTION_ROUTES.report]: InspectionScreen},
  tiles: [
    {
      ...INSPECTION_APPEARANCE,
      labelKey: 'inspection.title',
      destination: [INSPECTION_ROUTES.report],
      section: 'administration',
      minimumRole: 'supervisor',
    },
  ],
};
