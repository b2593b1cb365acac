import type { TFunction } from 'i18next';
import { joinLabels, type Formatter } from '../../../shared/utils';
import { zStage, type Notification } from '../../../types';

interface NotificationText {
  title: string;
  subtitle: string;
}

/** Builds a notification's text in the user's language from its kind and parameters. */
export function describeNotification(
  { kind, parameters }: Notification,
  t: TFunction,
  { formatDate }: Formatter,
): NotificationText {
  const {
    project,
    sku,
    number,
    subject,
    due_date: dueDate,
    from,
    to,
  } = parameters;
  const stage = zStage.safeParse(parameters.stage).data;
  const decisionKey =
    parameters.status === 'approved' ? 'leave_approved' : 'leave_rejected';
  const details = [
    project,
    sku,
    number,
    subject,
    dueDate &&
      t('notifications.due', { date: formatDate(dueDate, 'withWeekday') }),
    from && [...new Set([from, to])].map(date => formatDate(date)).join(' – '),
  ];
  return {
    title: t(
      `notifications.titles.${kind === 'leave_decided' ? decisionKey : kind}`,
      {
        replace: { ...parameters, stage: stage && t(`enums.Stage.${stage}`) },
      },
    ),
    subtitle: joinLabels(...details),
  };
}
