import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../../shared/components';

interface PreviewSectionProps<Item> {
  title: string;
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
  maxRowCount?: number;
  /** Without it, a section with no items is hidden. */
  emptyMessage?: string;
  onSeeAll(): void;
}

/** The first rows of a list, with a link to the whole of it. */
export function PreviewSection<Item extends { id: string }>({
  title,
  items,
  renderRow,
  maxRowCount = 3,
  emptyMessage,
  onSeeAll,
}: PreviewSectionProps<Item>) {
  const { t } = useTranslation();
  if (items.length === 0 && !emptyMessage) {
    return null;
  }
  return (
    <Section
      title={title}
      action={{ label: t('dashboard.seeAll'), onPress: onSeeAll }}
    >
      <RowGroup emptyMessage={emptyMessage}>
        {items.slice(0, maxRowCount).map(item => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
      </RowGroup>
    </Section>
  );
}
