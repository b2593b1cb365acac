import { useTranslation } from 'react-i18next';
import {
  Fab,
  RecordList,
  Screen,
  SearchBar,
  type Action,
  type EmptyStateProps,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { TicketFilterBar } from '../components/TicketFilterBar';
import { TicketRow } from '../components/TicketRow';
import { useTicketList } from '../hooks/useTicketList';

export function TicketListScreen({
  route,
  navigation,
}: ScreenProps<'TicketList'>) {
  const { t } = useTranslation();
  const list = useTicketList(route.params);
  const addAction: Action = {
    label: t('tickets.add'),
    icon: 'add',
    onPress: () => navigation.navigate('TicketForm'),
  };
  const emptyState: EmptyStateProps = list.hasTickets
    ? {
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: t('tickets.noneOpen.title'),
        message: t('tickets.noneOpen.message'),
        secondaryAction: {
          label: t('tickets.noneOpen.showAll'),
          onPress: list.clearFilters,
        },
      }
    : {
        icon: 'chatbubbles-outline',
        tone: 'violet',
        title: t('tickets.empty.title'),
        message: t('tickets.empty.message'),
        action: addAction,
      };
  return (
    <Screen
      title={t('tickets.title')}
      headerContent={
        list.hasTickets && (
          <>
            <SearchBar
              placeholder={t('tickets.search')}
              value={list.query}
              onChange={list.setQuery}
            />
            <TicketFilterBar
              filters={list.filters}
              onChange={list.setFilters}
            />
          </>
        )
      }
    >
      <RecordList
        items={list.tickets}
        renderItem={ticket => <TicketRow ticket={ticket} />}
        emptyState={emptyState}
        onClearFilters={
          list.hasTickets && !list.isDefaultView ? list.clearFilters : undefined
        }
      />
      {list.hasTickets && <Fab {...addAction} />}
    </Screen>
  );
}
