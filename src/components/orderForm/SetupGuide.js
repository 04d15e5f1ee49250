import { useNavigation } from '@react-navigation/native';
import { useProfile } from '../../context/ProfileContext';
import Button from '../Button';
import EmptyState from '../EmptyState';

const BRANCH_STEP = {
  icon: 'building-o',
  title: 'First, a branch',
  why: 'Every order belongs to a branch, which gives it its number.',
  ask: 'You have no active branch. Ask the owner to add you to one.',
  action: 'Add a branch',
  route: 'BranchForm',
};

const PRICE_STEP = {
  icon: 'tags',
  title: 'Next, a price',
  why: 'Add one service to start with. The rest can go in later, under More.',
  ask: 'The price list is empty. Ask the owner to add a service.',
  action: 'Add a price',
  route: 'ServiceForm',
};

/** Stands in for the order form until the business has a branch and a price. */
export default function SetupGuide() {
  const navigation = useNavigation();
  const { activeBranches, isOwner } = useProfile();
  const { icon, title, why, ask, action, route } =
    activeBranches.length === 0 ? BRANCH_STEP : PRICE_STEP;

  if (!isOwner) return <EmptyState icon={icon} title="Not ready for orders yet" message={ask} />;
  return (
    <EmptyState icon={icon} title={title} message={why}>
      <Button label={action} kind="primary" onPress={() => navigation.navigate(route)} />
    </EmptyState>
  );
}
