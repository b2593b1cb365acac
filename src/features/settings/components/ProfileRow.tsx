import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  FormSheet,
  ListRow,
  TextField,
} from '../../../shared/components';
import { useAppForm, useCurrentUser } from '../../../shared/hooks';
import { zUser, type User } from '../../../types';
import { useUpdateProfile } from '../hooks/useUpdateProfile';

const profileSchema = zUser.pick({ name: true });

export function ProfileRow() {
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<Avatar name={user.name} tone="primary" />}
        title={user.name}
        subtitle={user.email}
        recordId={user.id}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProfileSheet name={user.name} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface ProfileSheetProps {
  name: string;
  onClose(): void;
}

function ProfileSheet({ name, onClose }: ProfileSheetProps) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = useAppForm(profileSchema, { name });
  const saveProfile = async (values: Pick<User, 'name'>) => {
    if (await updateProfile(values)) {
      onClose();
    }
  };
  return (
    <FormSheet
      title={t('settings.profile.title')}
      form={form}
      onSubmit={saveProfile}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        kind="name"
        autoComplete="name"
        enterKeyHint="done"
        label={t('fields.name')}
        hint={t('settings.profile.hint')}
      />
    </FormSheet>
  );
}
