import {useTranslation} from 'react-i18next';
import {getSignalLevel} from '@domain/chemicals/chemical';
import {CHEMICAL_ROUTES} from './routes';
import {useRevisionText} from './useRevisionText';

function useDescription(chemical) {
  const {t} = useTranslation();
  const level = getSignalLevel(chemical);
  return {
    title: chemical.product,
    subtitle: chemical.supplier || t('chemicals.chemical'),
    details: [
      useRevisionText(chemical),
      level && t(`chemicals.signalWords.${level}`),
      chemical.pictograms
        .map(code => t(`chemicals.pictogramNames.${code}`))
        .join(', '),
      ...chemical.hStatements,
      ...chemical.pStatements,
    ],
  };
}

/** @type {import('@navigation/features').RecordPresenter} */
export const chemicalPresenter = {
  icon: 'flask-outline',
  accent: 'chemicals',
  useDescription,
  getEditDestination: ({id}) => [CHEMICAL_ROUTES.form, {chemicalId: id}],
};
