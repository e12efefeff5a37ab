import type { LanguageChoice } from '../types/choices';
import { cs } from './cs';
import { en } from './en';
import type { Strings } from './en';

const CZECH_OR_SLOVAK = /^(cs|sk)(?![a-z])/i;

export function stringsFor(
  choice: LanguageChoice,
  deviceLanguage: string,
): Strings {
  const language = choice === 'system' ? deviceLanguage : choice;
  return CZECH_OR_SLOVAK.test(language) ? cs : en;
}
