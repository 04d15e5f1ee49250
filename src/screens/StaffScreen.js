import AddButton from '../components/AddButton';
import Badge from '../components/Badge';
import List from '../components/List';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import { useProfile } from '../context/ProfileContext';
import { useUsers } from '../hooks/useStaff';
import { joinWithDots } from '../utils/format';
import { ROLES } from '../utils/labels';

export default function StaffScreen({ navigation }) {
  const { branchName } = useProfile();
  const query = useUsers();

  function renderRow({ id, name, role, branch_ids, active, must_change_password, editable }) {
    const branches =
      role === 'owner'
        ? 'All branches'
        : branch_ids.map(branchName).filter(Boolean).sort().join(', ');
    return (
      <ListRow
        title={name}
        detail={joinWithDots(ROLES[role].label, branches, must_change_password && 'Invited')}
        onPress={editable ? () => navigation.navigate('UserForm', { userId: id }) : undefined}
      >
        {active ? <Badge label="Active" color="success" /> : <Badge label="Deactivated" />}
      </ListRow>
    );
  }
  return (
    <Screen title="Staff">
      <List query={query} renderRow={renderRow} />
      <AddButton label="Invite someone" onPress={() => navigation.navigate('Invite')} />
    </Screen>
  );
}
