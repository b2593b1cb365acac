import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildDelete, buildUpdate } from '../../../services/sync';
import type { MenuAction } from '../../../shared/components';
import {
  useConfirm,
  useDeleteAndClose,
  useIsOffline,
  usePermissions,
  useRow,
  useSaveChanges,
  useSharePdf,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { showToast } from '../../../shared/utils';
import type { Project, Quote, QuoteStatus } from '../../../types';
import {
  ACTION_ICONS,
  ACTIONS_BY_STATUS,
  type QuoteActionName,
} from '../utils/quoteActions';
import { getQuoteTitle } from '../utils/quoteTitle';

/** Returns what the signed-in role can do with quote: the footer's buttons, main one last, and the menu. */
export function useQuoteActions(quote: Quote, project: Project | undefined) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const permissions = usePermissions();
  const saveChanges = useSaveChanges();
  const sharePdf = useSharePdf();
  const confirm = useConfirm();
  const deleteAndClose = useDeleteAndClose();
  const isOffline = useIsOffline();
  const customer = useRow('customers', quote.customer_id);
  const [isAskingLostReason, setIsAskingLostReason] = useState(false);
  const quoteId = quote.id;
  const title = getQuoteTitle(quote, t);

  const saveStatus = (status: QuoteStatus, values?: Partial<Quote>) =>
    saveChanges(
      [
        buildUpdate(
          'quotes',
          quote,
          { status, ...values },
          { preconditions: status === 'won' ? ['total'] : [] },
        ),
      ],
      {
        successMessage: t(`quotes.statusSaved.${status}`),
      },
    );

  const shareQuote = () =>
    sharePdf(
      `/quotes/${quoteId}/pdf`,
      `${quote.number ?? t('enums.TableName.quotes')} ${customer?.name ?? ''}`,
    );

  const sendQuote = async () => {
    if (isOffline) {
      showToast('error', t('common.pdfNeedsConnection'));
    } else if (await saveStatus('sent')) {
      await shareQuote();
    }
  };

  const markWon = async () => {
    const isConfirmed = await confirm({
      title: t('quotes.won.title', { name: quote.number ?? customer?.name }),
      message: t('quotes.won.message'),
      icon: 'trophy-outline',
      tone: 'success',
      confirmLabel: t('quotes.actions.markWon'),
    });
    if (isConfirmed) {
      await saveStatus('won');
    }
  };

  const markLost = async (reason: string) => {
    if (await saveStatus('lost', { lost_reason: reason })) {
      setIsAskingLostReason(false);
    }
  };

  const deleteQuote = () => deleteAndClose(buildDelete('quotes', quote), title);

  const handlers: Record<QuoteActionName, () => unknown> = {
    edit: () => navigation.navigate('QuoteForm', { quoteId }),
    send: sendQuote,
    sign: () => navigation.navigate('QuoteSignature', { quoteId }),
    markSent: () => saveStatus('sent'),
    markWon,
    markLost: () => setIsAskingLostReason(true),
    returnToDraft: () => saveStatus('draft'),
    duplicate: () =>
      navigation.navigate('QuoteForm', { sourceQuoteId: quoteId }),
    delete: deleteQuote,
    createProject: () => navigation.navigate('ProjectForm', { quoteId }),
  };
  const isAllowed = (name: QuoteActionName) =>
    name === 'createProject'
      ? !project && permissions.can('insert', 'projects')
      : permissions.can('update', 'quotes');
  const buildActions = (names: QuoteActionName[]): MenuAction[] =>
    names.filter(isAllowed).map(name => ({
      label: t(`quotes.actions.${name}`),
      icon: ACTION_ICONS[name],
      isDestructive: name === 'delete',
      onPress: handlers[name],
    }));

  return {
    title,
    footerActions: buildActions(ACTIONS_BY_STATUS[quote.status].footer),
    menuActions: buildActions(ACTIONS_BY_STATUS[quote.status].menu),
    shareQuote,
    isAskingLostReason,
    markLost,
    cancelLostReason: () => setIsAskingLostReason(false),
  };
}
