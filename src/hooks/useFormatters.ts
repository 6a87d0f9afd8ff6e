import { FORMATTERS, type Formatters } from '@/i18n/formatters';

import { useSetting } from './useSetting';

export function useFormatters(): Formatters {
  const [language] = useSetting('language');
  return FORMATTERS[language];
}
