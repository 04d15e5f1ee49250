import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import AddButton from './AddButton';
import Badge from './Badge';
import EmptyState from './EmptyState';
import List from './List';
import ListRow from './ListRow';
import Screen from './Screen';

/** One of the profile's short lists, whose rows open in `formRoute`. */
export default function CatalogueScreen({ title, icon, noun, rows, describe, formRoute }) {
  const navigation = useNavigation();
  const client = useQueryClient();
  const query = { data: rows, refetch: () => client.refetchQueries({ queryKey: ['profile'] }) };

  return (
    <Screen title={title}>
      <List
        query={query}
        renderRow={(row) => (
          <ListRow
            title={row.name}
            detail={describe(row)}
            onPress={() => navigation.navigate(formRoute, { id: row.id })}
          >
            {!row.active && <Badge label="Inactive" />}
          </ListRow>
        )}
        empty={
          <EmptyState icon={icon} title={`No ${noun} yet`} message="Tap + to add the first one." />
        }
      />
      <AddButton label={`New ${noun}`} onPress={() => navigation.navigate(formRoute)} />
    </Screen>
  );
}
