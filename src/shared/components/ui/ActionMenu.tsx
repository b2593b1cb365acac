import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../../theme';
import { ActionSheet, type MenuAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface ActionMenuProps {
  title: string;
  /** False entries are left out. With no actions, there is no button. */
  actions: readonly (MenuAction | false)[];
  color?: ColorName;
}

/** The header's overflow button. */
export function ActionMenu({ title, actions, color }: ActionMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter(action => action !== false);
  if (availableActions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color={color}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          actions={availableActions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
