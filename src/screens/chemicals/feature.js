import {chemicalPresenter} from './chemicalPresenter';
import {ChemicalScreen} from './ChemicalScreen';
import {ChemicalsScreen} from './ChemicalsScreen';
import {DataSheetScreen} from './DataSheetScreen';
import {ChemicalFormScreen} from './form/ChemicalFormScreen';
import {CHEMICAL_ROUTES} from './routes';

/** @type {import('@navigation/features').Feature} */
export const chemicalsFeature = {
  screens: {
    [CHEMICAL_ROUTES.list]: ChemicalsScreen,
    [CHEMICAL_ROUTES.detail]: ChemicalScreen,
    [CHEMICAL_ROUTES.form]: ChemicalFormScreen,
    [CHEMICAL_ROUTES.dataSheet]: DataSheetScreen,
  },
  tiles: [
    {
      labelKey: 'chemicals.title',
      icon: 'flask-outline',
      accent: 'chemicals',
      destination: [CHEMICAL_ROUTES.list],
      section: 'modules',
      isOnHome: true,
    },
  ],
  recordPresenters: {chemical: chemicalPresenter},
};
