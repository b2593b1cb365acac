import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isAdmin } from '../../../domain/users';
import { buildDelete, buildInsert } from '../../../services/sync';
import {
  AppText,
  Avatar,
  Card,
  IconButton,
  PendingMark,
  Section,
  TextBox,
  useDiscardGuard,
} from '../../../shared/components';
import {
  useConfirm,
  useCurrentUser,
  useFormatter,
  usePermissions,
  useRow,
  useRowsBy,
  useSaveChanges,
} from '../../../shared/hooks';
import { spacing } from '../../../theme';
import { zText, type TicketComment } from '../../../types';

interface CommentSectionProps {
  ticketId: string;
}

/** A ticket's comments, oldest first, above the box that adds one. */
export function CommentSection({ ticketId }: CommentSectionProps) {
  const { t } = useTranslation();
  const comments = useRowsBy('ticket_comments', 'ticket_id', ticketId);
  return (
    <Section title={t('tickets.comments.title')}>
      <Card style={styles.card}>
        {comments.map(comment => (
          <CommentRow key={comment.id} comment={comment} />
        ))}
        <CommentComposer ticketId={ticketId} />
      </Card>
    </Section>
  );
}

function CommentComposer({ ticketId }: CommentSectionProps) {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const [text, setText] = useState('');
  const body = text.trim();
  useDiscardGuard(body !== '');
  const postComment = async () => {
    const change = buildInsert('ticket_comments', {
      ticket_id: ticketId,
      body,
    });
    if (
      await saveChanges([change], { group: { table: 'tickets', id: ticketId } })
    ) {
      setText('');
    }
  };
  return (
    <TextBox
      label={t('tickets.comments.add')}
      multiline
      maxLength={zText.maxLength ?? undefined}
      value={text}
      onChangeText={setText}
      trailing={
        <IconButton
          icon="send"
          size={20}
          color="primary"
          label={t('tickets.comments.post')}
          disabled={body === ''}
          onPress={postComment}
        />
      }
    />
  );
}

interface CommentRowProps {
  comment: TicketComment;
}

function CommentRow({ comment }: CommentRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();
  const user = useCurrentUser();
  const authorName = useRow('users', comment.author_id)?.name ?? '';
  const canDelete =
    usePermissions().can('delete', 'ticket_comments') &&
    (user.id === comment.author_id || isAdmin(user));
  const deleteComment = async () => {
    const isConfirmed = await confirm({
      title: t('tickets.comments.deleteTitle'),
      message: t('common.deleteMessage'),
      icon: 'trash-outline',
      tone: 'danger',
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await saveChanges([buildDelete('ticket_comments', comment)], {
        group: { table: 'tickets', id: comment.ticket_id },
      });
    }
  };
  return (
    <View style={styles.comment}>
      <Avatar name={authorName} size={32} />
      <View style={styles.content}>
        <View style={styles.byline}>
          <AppText variant="strong">{authorName}</AppText>
          <AppText variant="secondary">
            {formatDateTime(comment.created_at)}
          </AppText>
          <PendingMark recordId={comment.id} />
        </View>
        <AppText selectable>{comment.body}</AppText>
      </View>
      {canDelete && (
        <View style={styles.deleteButton}>
          <IconButton
            icon="trash-outline"
            size={16}
            color="secondaryText"
            label={t('tickets.comments.delete')}
            onPress={deleteComment}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  comment: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: 2 },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  deleteButton: { margin: -spacing.md },
});
