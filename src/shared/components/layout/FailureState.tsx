import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

interface FailureStateProps {
  message?: string;
  onRetry(): unknown;
}

export function FailureState({ message, onRetry }: FailureStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.failure.title')}
      message={message ?? t('common.failure.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
