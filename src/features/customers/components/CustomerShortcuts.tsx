import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isQuoteOpen } from '../../../domain/quotes';
import { isTicketOpen } from '../../../domain/tickets';
import type { RowQuery } from '../../../services/sync';
import {
  AppText,
  Card,
  Columns,
  IconTile,
  type IconName,
} from '../../../shared/components';
import { useRows } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import { spacing, type Tone } from '../../../theme';

const OPEN_QUOTES: RowQuery<'quotes'> = { filter: isQuoteOpen };
const OPEN_TICKETS: RowQuery<'tickets'> = { filter: isTicketOpen };

/** Links to the quote and ticket lists that the role may open, with their open counts. */
export function CustomerShortcuts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowedRoutes = useAllowedRoutes();
  const quoteCount = useRows('quotes', OPEN_QUOTES).length;
  const ticketCount = useRows('tickets', OPEN_TICKETS).length;
  return (
    <Columns>
      {allowedRoutes.has('QuoteList') && (
        <ShortcutCard
          icon="document-text-outline"
          tone="success"
          title={t('customers.quotes')}
          subtitle={t('customers.openQuotes', { count: quoteCount })}
          onPress={() => navigation.navigate('QuoteList')}
        />
      )}
      {allowedRoutes.has('TicketList') && (
        <ShortcutCard
          icon="chatbubbles-outline"
          tone="violet"
          title={t('customers.tabs.tickets')}
          subtitle={t('customers.openTickets', { count: ticketCount })}
          onPress={() => navigation.navigate('TicketList')}
        />
      )}
    </Columns>
  );
}

interface ShortcutCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress(): void;
}

function ShortcutCard({
  icon,
  tone,
  title,
  subtitle,
  onPress,
}: ShortcutCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
