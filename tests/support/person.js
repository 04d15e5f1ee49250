// One user of a test business, and what they can ask of the server.
import { randomUUID } from 'node:crypto';
import { createCaller } from '../../dev/local/caller.mjs';
import { stack } from './stack';

export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
export const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

export const pickupDetails = () => ({
  type: 'pickup',
  pickup_address: '12 Alder Road',
  pickup_window_start: hoursFromNow(1),
  pickup_window_end: hoursFromNow(3),
  delivery_address: '12 Alder Road',
});

export function createPerson(login, usualOrder) {
  const caller = createCaller(stack, login);
  const change = (name, args) => caller.rpc(name, { p_change_id: randomUUID(), ...args });
  const changeOrder = (name, order, args) => change(name, { p_order_id: order.id, ...args });
  const photos = async () => (await caller.client()).storage.from('photos');

  const person = {
    ...caller,
    ...login,
    photos,
    read: (order) => caller.rpc('get_order', { p_order_id: order.id }),
    create: (details, args) =>
      change('create_order', { p_order: { ...usualOrder(), ...details }, ...args }),
    edit: (order, details, args) =>
      changeOrder('edit_order', order, {
        p_edit_version: order.edit_version,
        p_order: { items: order.items, ...details },
        ...args,
      }),
    move: (order, status, args) =>
      changeOrder('move_order', order, {
        p_status_version: order.status_version,
        p_status: status,
        p_reason: 'Entered twice',
        ...args,
      }),
    pay: (order, args) =>
      changeOrder('mark_order_paid', order, { p_total: order.total, p_method: 'cash', ...args }),
    undoPayment: (order) =>
      changeOrder('undo_payment', order, { p_payment_id: order.payments.at(-1).id }),
    note: (order, note, args) => changeOrder('add_order_note', order, { p_note: note, ...args }),
    attach: (order, fileRef, task) =>
      changeOrder('attach_photo', order, { p_file_ref: fileRef, p_task_id: task?.id }),
    step: (task, status, args) =>
      change('move_task', { p_task_id: task.id, p_status: status, ...args }),
    assign: (order, assignee, details) =>
      caller.invoke('assign-task', {
        change_id: randomUUID(),
        order_id: order.id,
        kind: 'wash',
        assignee_id: assignee.id,
        due_at: hoursFromNow(2),
        ...details,
      }),
    dashboard: (choices) => caller.invoke('dashboard', { period: '7d', ...choices }),
    updateUser: (user, changes) => caller.invoke('update-user', { user_id: user.id, ...changes }),
    saveCustomer: ({ id = randomUUID(), ...customer }) =>
      caller.rpc('save_customer', { p_customer_id: id, p_customer: customer }),
    saveBranch: ({ id = randomUUID(), ...branch }) =>
      caller.rpc('save_branch', { p_branch_id: id, p_branch: branch }),
    saveService: ({ id = randomUUID(), ...service }) =>
      caller.rpc('save_service', { p_service_id: id, p_service: service }),

    async advance(order, status) {
      if (order.status === status) return order;
      const next = status === 'cancelled' ? status : order.moves[order.status].next;
      return person.advance(await person.move(order, next), status);
    },

    createAt: async (status, details) => person.advance(await person.create(details), status),

    async addPhoto(order, task) {
      const fileRef = `${order.business_id}/${order.id}/${randomUUID()}.jpg`;
      await (await photos()).upload(fileRef, PHOTO_BYTES, { contentType: 'image/jpeg' });
      return person.attach(order, fileRef, task);
    },

    async list(filter = {}, name = 'list_orders', after = null) {
      const { rows, next } = await caller.rpc(name, { p_filter: filter, p_after: after });
      return next ? [...rows, ...(await person.list(filter, name, next))] : rows;
    },
  };
  return person;
}
