import { useTranslation } from 'react-i18next';
import { RecordList, Screen } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { MyTaskRow } from '../components/MyTaskRow';
import { TaskCard } from '../components/TaskCard';
import { useMyTasks } from '../hooks/useMyTasks';
import type { SectionedTask } from '../utils/taskSections';

function getItemLayout({ section }: SectionedTask) {
  return section === 'overdue' || section === 'today' ? 'cards' : 'rows';
}

export function MyTasksScreen() {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatter();
  const items = useMyTasks();
  const date = formatDate(today, 'withWeekday');
  return (
    <Screen title={t('common.tabs.myTasks')}>
      <RecordList
        items={items}
        layout={getItemLayout}
        getSectionTitle={({ section }) =>
          t(`tasks.sections.${section}`, { date })
        }
        renderItem={item =>
          getItemLayout(item) === 'cards' ? (
            <TaskCard task={item.task} />
          ) : (
            <MyTaskRow task={item.task} />
          )
        }
        emptyState={{
          icon: 'checkbox-outline',
          title: t('tasks.empty.title'),
          message: t('tasks.empty.message'),
        }}
      />
    </Screen>
  );
}
