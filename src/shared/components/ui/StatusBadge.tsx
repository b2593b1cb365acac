import type { EnumLabels } from '../../../i18n';
import type { Tone } from '../../../theme';
import { useEnumOptions } from '../../hooks/useEnumOptions';
import { Badge } from './Badge';

/** A value has one tone in every enum that holds it. The rest are neutral. */
const TONES: Partial<Record<string, Tone>> = {
  active: 'success',
  approved: 'success',
  completed: 'success',
  customer: 'success',
  done: 'success',
  paid: 'success',
  present: 'success',
  received: 'success',
  resolved: 'success',
  won: 'success',
  in_progress: 'primary',
  issued: 'primary',
  sent: 'primary',
  leave: 'warning',
  on_hold: 'warning',
  part_paid: 'warning',
  part_received: 'warning',
  paused: 'warning',
  pending: 'warning',
  high: 'warning',
  absent: 'danger',
  rejected: 'danger',
  lead: 'violet',
  open: 'violet',
};

interface StatusBadgeProps<Name extends keyof EnumLabels> {
  enumName: Name;
  value: keyof EnumLabels[Name] & string;
  tone?: Tone;
}

export function StatusBadge<Name extends keyof EnumLabels>({
  enumName,
  value,
  tone,
}: StatusBadgeProps<Name>) {
  const label =
    useEnumOptions(enumName).find(option => option.value === value)?.label ??
    '';
  return <Badge label={label} tone={tone ?? TONES[value]} />;
}
