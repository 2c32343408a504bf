import {useTranslation} from 'react-i18next';
import {ChoiceField} from '@components/forms/ChoiceField';
import {DateField} from '@components/forms/DateField';
import {TextField} from '@components/forms/TextField';
import {SIGNAL_ICONS} from '../SignalBadge';
import {PictogramField} from './PictogramField';
import {StatementsField} from './StatementsField';

export function LabelFields() {
  const {t} = useTranslation();
  const signalOptions = [
    ...Object.entries(SIGNAL_ICONS).map(([level, icon]) => ({
      value: level,
      tone: level,
      icon,
      label: t(`chemicals.signalWords.${level}`),
    })),
    {value: '', label: t('chemicals.signalWords.none')},
  ];
  return (
    <>
      <TextField
        name="product"
        label={t('chemicals.product')}
        autoCorrect={false}
      />
      <TextField
        name="supplier"
        label={t('chemicals.supplier')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField
        isClearable
        name="revisedOn"
        label={t('chemicals.revisedOn')}
      />
      <ChoiceField
        name="signalWord"
        label={t('chemicals.signalWord')}
        options={signalOptions}
      />
      <PictogramField name="pictograms" />
      <StatementsField name="hStatements" exampleCode="H225" />
      <StatementsField name="pStatements" exampleCode="P280" />
    </>
  );
}
