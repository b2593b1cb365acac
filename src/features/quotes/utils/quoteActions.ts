import type { IconName } from '../../../shared/components';
import type { QuoteStatus } from '../../../types';

export const ACTION_ICONS = {
  edit: 'create-outline',
  send: 'paper-plane-outline',
  sign: 'pencil-outline',
  markSent: 'checkmark-done-outline',
  markWon: 'trophy-outline',
  markLost: 'close-circle-outline',
  returnToDraft: 'arrow-undo-outline',
  duplicate: 'copy-outline',
  delete: 'trash-outline',
  createProject: 'sunny-outline',
} satisfies Record<string, IconName>;

export type QuoteActionName = keyof typeof ACTION_ICONS;

export const ACTIONS_BY_STATUS: Record<
  QuoteStatus,
  Record<'footer' | 'menu', QuoteActionName[]>
> = {
  draft: {
    footer: ['sign', 'send'],
    menu: ['edit', 'markSent', 'markWon', 'markLost', 'duplicate', 'delete'],
  },
  sent: {
    footer: ['sign'],
    menu: ['markWon', 'markLost', 'returnToDraft', 'duplicate', 'delete'],
  },
  won: { footer: ['createProject'], menu: ['duplicate'] },
  lost: { footer: ['returnToDraft'], menu: ['markWon', 'duplicate', 'delete'] },
};
