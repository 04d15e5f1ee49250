import { SectionList } from 'react-native';
import { Hint } from '../components/AppText';
import EmptyState from '../components/EmptyState';
import { scrollingProps } from '../components/Page';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import TaskCard from '../components/tasks/TaskCard';
import { useProfile } from '../context/ProfileContext';
import { useMyTasks } from '../hooks/useMyTasks';
import { useNow } from '../hooks/useNow';
import { groupTasks } from '../utils/tasks';

const noTasks = () => (
  <EmptyState
    icon="check-square-o"
    title="No tasks for you"
    message="New ones show here as soon as they are assigned."
  />
);

const groupHeading = ({ section: { title } }) => (
  <Hint role="heading" color={title === 'Overdue' ? 'danger' : 'muted'} bold>
    {title}
  </Hint>
);

export default function MyTasksScreen() {
  const { calendar } = useProfile();
  const { query, orders } = useMyTasks();
  const now = useNow();

  return (
    <Screen title="My Tasks">
      <SectionList
        {...scrollingProps(query)}
        sections={groupTasks(orders, calendar, now)}
        keyExtractor={({ task }) => task.id}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={groupHeading}
        renderItem={({ item }) => <TaskCard {...item} now={now} />}
        ListEmptyComponent={<QueryState query={query}>{noTasks}</QueryState>}
      />
    </Screen>
  );
}
