import { useTranslation } from 'react-i18next';
import type { EnumLabels } from '../../i18n';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

/** Returns every value of the API enum called name, with its label. */
export function useEnumOptions<Name extends keyof EnumLabels>(
  name: Name,
): Option<keyof EnumLabels[Name] & string>[] {
  const { i18n } = useTranslation();
  const labels: EnumLabels[Name] = i18n.getResource(
    i18n.language,
    'translation',
    `enums.${name}`,
  );
  return Object.entries(labels).map(([value, label]) => ({
    value: value as keyof EnumLabels[Name] & string,
    label,
  }));
}
