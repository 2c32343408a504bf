import {useTranslation} from 'react-i18next';
import {translateStarterText} from '@domain/checklists/starterTexts';

/** Returns a function that puts a template's name or item in the user's language, where it can. */
export function useStarterText() {
  const {language} = useTranslation().i18n;
  return text => translateStarterText(text, language);
}
