import { useTranslation } from 'react-i18next';
import { TextField, type TextBoxOptions } from '../../../shared/components';
import type { AppForm } from '../../../shared/hooks';
import type { AddressValues } from '../hooks/useServerAddressForm';

interface ServerAddressFieldProps extends TextBoxOptions {
  form: AppForm<AddressValues>;
}

export function ServerAddressField({
  form,
  ...boxProps
}: ServerAddressFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name="address"
      kind="url"
      placeholder="solar.example.com"
      enterKeyHint="done"
      label={t('auth.server.label')}
      hint={t('auth.server.hint')}
      {...boxProps}
    />
  );
}
