// The words, theme colours and icons for each of the server's enums.

export const STATUSES = {
  pickup_scheduled: { label: 'Pickup scheduled', color: 'purple', icon: 'calendar' },
  received: { label: 'Received', color: 'primary', icon: 'inbox' },
  in_process: { label: 'In process', color: 'warning', icon: 'refresh' },
  ready: { label: 'Ready', color: 'success', icon: 'check' },
  out_for_delivery: { label: 'Out for delivery', color: 'teal', icon: 'truck' },
  delivered: { label: 'Delivered', color: 'slate', icon: 'flag-checkered' },
  cancelled: { label: 'Cancelled', color: 'muted', icon: 'ban' },
};

export const TASK_KINDS = {
  pickup: { label: 'Pickup', icon: 'shopping-basket' },
  wash: { label: 'Wash', icon: 'tint' },
  dryclean: { label: 'Dry-clean', icon: 'flask' },
  iron: { label: 'Iron', icon: 'fire' },
  delivery: { label: 'Delivery', icon: 'truck' },
};

export const TASK_STEPS = {
  in_progress: { label: 'Started', color: 'primary', verb: 'Start' },
  done: { label: 'Done', color: 'success', verb: 'Finish' },
  cancelled: { label: 'Cancelled', color: 'muted', verb: 'Cancel' },
};

export const PERIODS = {
  today: { label: 'Today', before: 'yesterday' },
  '7d': { label: '7 days', before: 'the 7 days before' },
  '30d': { label: '30 days', before: 'the 30 days before' },
};

export const ORDER_TYPES = { walkin: { label: 'Walk-in' }, pickup: { label: 'Pickup' } };
export const METHODS = {
  cash: { label: 'Cash' },
  card: { label: 'Card' },
  other: { label: 'Other' },
};
export const ROLES = {
  staff: { label: 'Staff' },
  manager: { label: 'Manager' },
  owner: { label: 'Owner' },
};
export const UNITS = {
  item: { label: 'Per item', short: 'each' },
  kg: { label: 'Per kg', short: 'per kg' },
};

export const moveLabel = (status) => `Mark ${STATUSES[status].label.toLowerCase()}`;

export const toOptions = (labels) =>
  Object.entries(labels).map(([value, { label }]) => ({ value, label }));

export const rowsToOptions = (rows) => rows.map(({ id, name }) => ({ value: id, label: name }));
