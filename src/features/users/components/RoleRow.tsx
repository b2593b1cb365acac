import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet } from '../../../shared/components';
import type { Role } from '../../../types';
import { useRoleOptions } from '../hooks/useRoleOptions';

interface RoleRowProps {
  value: Role;
  onChange(role: Role): void;
}

export function RoleRow({ value, onChange }: RoleRowProps) {
  const { t } = useTranslation();
  const options = useRoleOptions();
  const [isOpen, setIsOpen] = useState(false);
  const selectRole = (role: Role) => {
    setIsOpen(false);
    onChange(role);
  };
  return (
    <>
      <ListRow
        icon="key-outline"
        title={t(`enums.Role.${value}`)}
        subtitle={t(`users.roles.${value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('fields.role')}
          options={options}
          selectedValues={[value]}
          onSelect={selectRole}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
