import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  RecordList,
  Screen,
  ScrollBody,
  WeekStrip,
} from '../../../shared/components';
import { useFormatter, useParamState } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import { PersonCard } from '../components/PersonCard';
import { UnassignedCard } from '../components/UnassignedCard';
import { useSchedule } from '../hooks/useSchedule';

export function ScheduleScreen({ route: { params } }: ScreenProps<'Schedule'>) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const [date, setDate] = useParamState(params, params?.date ?? today);
  const { people, unassignedTasks, busyDates } = useSchedule(date);
  const unassignedCard = unassignedTasks.length > 0 && (
    <UnassignedCard tasks={unassignedTasks} date={date} />
  );
  return (
    <Screen
      title={t('schedule.title')}
      actions={
        <View style={styles.todayButton}>
          <Button
            variant="text"
            label={t('common.today')}
            onPress={() => setDate(today)}
          />
        </View>
      }
      headerContent={
        <WeekStrip date={date} markedDates={busyDates} onChange={setDate} />
      }
    >
      {people.length === 0 && unassignedCard ? (
        <ScrollBody isRefreshable>{unassignedCard}</ScrollBody>
      ) : (
        <RecordList
          layout="cards"
          items={people}
          renderItem={person => <PersonCard person={person} date={date} />}
          header={unassignedCard}
          emptyState={{
            icon: 'calendar-outline',
            title: t('schedule.empty.title'),
            message: t('schedule.empty.message'),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ todayButton: { marginRight: spacing.sm } });
