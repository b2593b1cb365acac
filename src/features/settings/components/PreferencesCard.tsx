import { useTranslation } from 'react-i18next';
import {
  Card,
  FieldFrame,
  Segments,
  SwitchRow,
} from '../../../shared/components';
import {
  useCurrentUser,
  useEnumOptions,
  useLanguage,
} from '../../../shared/hooks';
import { useUpdateProfile } from '../hooks/useUpdateProfile';

/** Settings that apply as soon as they are changed. */
export function PreferencesCard() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const currentLanguage = useLanguage();
  const languageOptions = useEnumOptions('Language');
  const updateProfile = useUpdateProfile();
  return (
    <Card>
      <FieldFrame label={t('fields.language')}>
        <Segments
          label={t('fields.language')}
          options={languageOptions}
          value={currentLanguage}
          onChange={language => updateProfile({ language })}
        />
      </FieldFrame>
      <SwitchRow
        label={t('fields.digest_enabled')}
        hint={t('settings.digestHint')}
        value={user.digest_enabled}
        onChange={isEnabled => updateProfile({ digest_enabled: isEnabled })}
      />
    </Card>
  );
}
