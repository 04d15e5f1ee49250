// Every screen, its address on the web, and the roles for whom it exists.
import ActivityScreen from '../screens/ActivityScreen';
import BranchFormScreen from '../screens/BranchFormScreen';
import BranchesScreen from '../screens/BranchesScreen';
import ChangePasswordScreen from '../screens/ChangePasswordScreen';
import ChangesScreen from '../screens/ChangesScreen';
import CustomerDetailScreen from '../screens/CustomerDetailScreen';
import CustomerFormScreen from '../screens/CustomerFormScreen';
import CustomersScreen from '../screens/CustomersScreen';
import DashboardScreen from '../screens/DashboardScreen';
import EditOrderScreen from '../screens/EditOrderScreen';
import InviteScreen from '../screens/InviteScreen';
import MoreScreen from '../screens/MoreScreen';
import MyTasksScreen from '../screens/MyTasksScreen';
import NewOrderScreen from '../screens/NewOrderScreen';
import NotificationsScreen from '../screens/NotificationsScreen';
import OrderDetailScreen from '../screens/OrderDetailScreen';
import OrdersScreen from '../screens/OrdersScreen';
import PriceListScreen from '../screens/PriceListScreen';
import ProfileScreen from '../screens/ProfileScreen';
import ServiceFormScreen from '../screens/ServiceFormScreen';
import StaffScreen from '../screens/StaffScreen';
import TaskFormScreen from '../screens/TaskFormScreen';
import UserFormScreen from '../screens/UserFormScreen';

const OWNER = ['owner'];
const MANAGERS = ['owner', 'manager'];
const STAFF = ['staff'];
const ALL = [...MANAGERS, ...STAFF];

const route = (name, component, path, roles, tab) => ({ name, component, path, roles, ...tab });

const TABS = [
  route('Dashboard', DashboardScreen, '', MANAGERS, { icon: 'bar-chart' }),
  route('MyTasks', MyTasksScreen, '', STAFF, { icon: 'check-square-o', title: 'My Tasks' }),
  route('Orders', OrdersScreen, 'orders', ALL, { icon: 'list-alt' }),
  route('Customers', CustomersScreen, 'customers', MANAGERS, { icon: 'address-book-o' }),
  route('Staff', StaffScreen, 'staff', MANAGERS, { icon: 'users' }),
  route('More', MoreScreen, 'more', ALL, { icon: 'ellipsis-h' }),
];

const STACK = [
  route('NewOrder', NewOrderScreen, 'orders/new', ALL),
  route('OrderDetail', OrderDetailScreen, 'orders/:orderId', ALL),
  route('EditOrder', EditOrderScreen, 'orders/:orderId/edit', ALL),
  route('TaskForm', TaskFormScreen, 'orders/:orderId/task', MANAGERS),
  route('CustomerDetail', CustomerDetailScreen, 'customers/:customerId', ALL),
  route('CustomerForm', CustomerFormScreen, 'customers/form', MANAGERS),
  route('Invite', InviteScreen, 'staff/invite', MANAGERS),
  route('UserForm', UserFormScreen, 'staff/:userId', MANAGERS),
  route('OwnTasks', MyTasksScreen, 'tasks', MANAGERS),
  route('Branches', BranchesScreen, 'branches', OWNER),
  route('BranchForm', BranchFormScreen, 'branches/form', OWNER),
  route('PriceList', PriceListScreen, 'prices', OWNER),
  route('ServiceForm', ServiceFormScreen, 'prices/form', OWNER),
  route('Activity', ActivityScreen, 'activity', ALL),
  route('Changes', ChangesScreen, 'changes', ALL),
  route('Profile', ProfileScreen, 'profile', ALL),
  route('ChangePassword', ChangePasswordScreen, 'password', ALL),
  route('Notifications', NotificationsScreen, 'notifications', ALL),
];

export const tabsFor = (role) => TABS.filter(({ roles }) => roles.includes(role));
export const stackFor = (role) => STACK.filter(({ roles }) => roles.includes(role));

// An address with a mistyped id matches no screen, and so opens Home.
const withIdPattern = (path) => path.replace(/:\w+/, '$&([0-9a-f-]{36})');
const pathsOf = (routes) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, withIdPattern(path)]));

export function linkingFor(role) {
  const screens = { Home: { screens: pathsOf(tabsFor(role)) }, ...pathsOf(stackFor(role)) };
  return { prefixes: ['hamperline://'], config: { initialRouteName: 'Home', screens } };
}
