// The dashboard's figures, worked out again from raw rows by the definitions in docs/rules.md.
// It shares no code with the product, and reads stays in a status from the events.

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const OPEN = ['pickup_scheduled', 'received', 'in_process', 'ready', 'out_for_delivery'];

const at = (time) => (time ? Date.parse(time) : NaN);
const sum = (rows, key) => rows.reduce((total, row) => total + (key ? row[key] : row), 0);
const mean = (values) => (values.length ? sum(values) / values.length : null);

function spansOf(timeZone, now, days) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const wallClock = (time) => Date.parse(`${format.format(time)}Z`) + (time % 1000);

  function whenClocksReach(wall) {
    let time = wall - 15 * HOUR;
    while (wallClock(time) < wall) time += 15 * MINUTE;
    return time;
  }
  const midnight = Math.floor(wallClock(now) / DAY) * DAY;
  const dayStart = (daysAgo) => whenClocksReach(midnight - daysAgo * DAY);
  const between = (from, to) => (time) => at(time) >= from && at(time) < to;
  const span = (daysAgo, length) => ({
    starts: dayStart(daysAgo),
    has: between(dayStart(daysAgo), dayStart(-1)),
    hadBefore: between(dayStart(daysAgo + length), whenClocksReach(wallClock(now) - length * DAY)),
  });

  const barCount = days > 1 ? days : (dayStart(-1) - dayStart(0)) / HOUR;
  const barStart = (n) => (days > 1 ? dayStart(days - 1 - n) : dayStart(0) + n * HOUR);
  return {
    today: span(0, 1),
    week: span((new Date(midnight).getUTCDay() + 6) % 7, 7),
    period: span(days - 1, days),
    bars: Array.from({ length: barCount }, (_, n) => between(barStart(n), barStart(n + 1))),
  };
}

function coursesOf(orders, events) {
  const moves = new Map(orders.map(({ id }) => [id, []]));
  for (const event of events.filter(({ status }) => status).sort((a, b) => a.seq - b.seq)) {
    moves.get(event.order_id)?.push(event);
  }
  return orders.map((order) => {
    const steps = moves.get(order.id);
    const hours = {};
    steps.slice(1).forEach((next, index) => {
      const { status, created_at } = steps[index];
      hours[status] = (hours[status] ?? 0) + (at(next.created_at) - at(created_at)) / HOUR;
    });
    const lastReady = steps.findLast(({ status }) => status === 'ready');
    return { hours, onTime: Number(at(lastReady.created_at) <= at(order.due_at)) };
  });
}

const figure = (value, rows) => ({ value, orderIds: rows.map((row) => row.order_id ?? row.id) });
const counted = (rows) => figure(rows.length, rows);
const summed = (rows, key) => figure(sum(rows, key), rows);

function openOrderFigures(open, now, today) {
  const aged = (rows) => ({
    ...counted(rows),
    oldest: Math.min(...rows.map((o) => at(o.created_at))),
  });
  const isReady = ({ status }) => status === 'ready' || status === 'out_for_delivery';
  const overdue = open.filter((o) => now > at(o.due_at));
  const inStatus = (status) => open.filter((o) => o.status === status);

  return {
    ...Object.fromEntries(OPEN.map((status) => [status, aged(inStatus(status))])),
    overdue: aged(overdue),
    overdue_not_ready: counted(overdue.filter((o) => !isReady(o))),
    overdue_awaiting_delivery: counted(overdue.filter((o) => isReady(o) && o.delivery_address)),
    overdue_awaiting_collection: counted(overdue.filter((o) => isReady(o) && !o.delivery_address)),
    due_soon: counted(
      open.filter((o) => !isReady(o) && at(o.due_at) >= now && at(o.due_at) <= now + 2 * HOUR),
    ),
    late_pickup: counted(inStatus('pickup_scheduled').filter((o) => now > at(o.pickup_window_end))),
    due_today: counted(open.filter((o) => today.has(o.due_at))),
  };
}

function staffFigures({ tasks, users }, now, { today, period }) {
  const isUnfinished = ({ status }) => status === 'open' || status === 'in_progress';
  function holderOf(task) {
    const { id, active, role, branch_ids } = users.find((user) => user.id === task.assignee_id);
    const isThere = active && (role === 'owner' || branch_ids.includes(task.branch_id));
    return isThere || !isUnfinished(task) ? id : null;
  }

  return [null, ...users.map(({ id }) => id)].map((user_id) => {
    const own = tasks.filter((task) => holderOf(task) === user_id);
    const due = own
      .filter((task) => at(task.due_at) >= period.starts && at(task.due_at) <= now)
      .filter((task) => !(at(task.cancelled_at) < at(task.due_at)));
    return {
      user_id,
      unfinished: counted(own.filter(isUnfinished)),
      done_today: own.filter((task) => today.has(task.done_at)).length,
      overdue: own.filter((task) => isUnfinished(task) && now > at(task.due_at)).length,
      due: due.length,
      on_time: due.filter((task) => at(task.done_at) <= at(task.due_at)).length,
    };
  });
}

/** `rows` holds the business's tables. Each figure also names the orders behind it. */
export function recount(rows, { branchIds, days, now }) {
  const inScope = (table) => rows[table].filter((row) => branchIds.includes(row.branch_id));
  const [orders, payments, items, tasks] = ['orders', 'payments', 'order_items', 'tasks'].map(
    inScope,
  );
  const spans = spansOf(rows.businesses[0].timezone, now, days);
  const { today, week, period } = spans;

  const takings = (has, method) =>
    summed(
      payments.filter((p) => has(p.created_at) && (!method || p.method === method)),
      'amount',
    );
  const revenue = (span) => ({ ...takings(span.has), before: takings(span.hadBefore).value });
  const turnaround = (done) =>
    mean(done.map((o) => (at(o.delivered_at) - at(o.created_at)) / HOUR));

  const standing = orders.filter((o) => o.status !== 'cancelled');
  const open = orders.filter((o) => OPEN.includes(o.status));
  const unpaid = standing.filter((o) => !o.paid && o.total > 0);
  const delivered = orders.filter((o) => period.has(o.delivered_at));
  const courses = coursesOf(delivered, rows.activity_events);
  const booked = (span) => standing.filter((o) => span.has(o.created_at));
  const bookedIds = new Set(booked(period).map(({ id }) => id));
  const bookedItems = items.filter((item) => bookedIds.has(item.order_id));
  const staff = staffFigures({ tasks, users: rows.users }, now, spans);

  return {
    figures: {
      ...openOrderFigures(open, now, today),
      delivered: counted(orders.filter((o) => today.has(o.delivered_at))),
      cancelled: counted(orders.filter((o) => today.has(o.cancelled_at))),
      new_today: counted(orders.filter((o) => today.has(o.created_at))),
      booked_today: summed(booked(today), 'total'),
      unpaid: summed(unpaid, 'total'),
      delivered_unpaid: counted(unpaid.filter((o) => o.status === 'delivered')),
      unassigned_tasks: staff[0].unfinished,
      revenue_today: revenue(today),
      revenue_week: revenue(week),
      revenue_period: revenue(period),
      revenue_cash: takings(period.has, 'cash'),
      revenue_card: takings(period.has, 'card'),
      revenue_other: takings(period.has, 'other'),
      turnaround_hours: {
        ...figure(turnaround(delivered), delivered),
        before: turnaround(orders.filter((o) => period.hadBefore(o.delivered_at))),
      },
      ready_on_time: figure(mean(courses.map(({ onTime }) => onTime)), delivered),
    },
    statusHours: Object.fromEntries(
      OPEN.map((status) => [status, mean(courses.flatMap(({ hours }) => hours[status] ?? []))]),
    ),
    bars: spans.bars.map((has) => takings(has)),
    topServices: rows.services
      .map(({ id }) => bookedItems.filter((item) => item.service_id === id))
      .filter((lines) => lines.length > 0)
      .map((lines) => summed(lines, 'line_total'))
      .sort((a, b) => b.value - a.value)
      .slice(0, 5),
    staff,
  };
}
