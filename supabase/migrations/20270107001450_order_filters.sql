-- The filters of list_orders. Every dashboard figure carries one that lists its orders.

create type private.order_filter as (
  search text,
  phone text,
  branch_id uuid,
  customer_id uuid,
  status public.order_status,
  open boolean,
  unpaid boolean,
  concern text,
  due_from timestamptz,
  due_before timestamptz,
  created_from timestamptz,
  booked_from timestamptz,
  service_id uuid,
  delivered_from timestamptz,
  cancelled_from timestamptz,
  paid_from timestamptz,
  paid_before timestamptz,
  method public.payment_method,
  assignee_id uuid,
  unassigned boolean,
  latest_first boolean
);

-- Why an open order needs attention. The dashboard counts these, and lists filter by them.
create function private.concerns(p_order public.orders, p_now timestamptz)
returns text[]
language sql
stable
return array_remove(
  array[
    case when p_now > (p_order).due_at then 'overdue' end,
    case
      when p_now <= (p_order).due_at then null
      when (p_order).status < 'ready' then 'overdue_not_ready'
      when (p_order).delivery_address is null then 'overdue_awaiting_collection'
      else 'overdue_awaiting_delivery'
    end,
    case
      when (p_order).status < 'ready'
        and (p_order).due_at - p_now between interval '0' and interval '2 hours'
      then 'due_soon'
    end,
    case
      when (p_order).status = 'pickup_scheduled' and p_now > (p_order).pickup_window_end
      then 'late_pickup'
    end
  ],
  null
);

-- The condition that order `o` has one of these rows: asked of each order in turn, or answered by
-- gathering all such rows first.
create function private.has_row(p_in_turn boolean, p_rows text)
returns text
language sql
immutable
return case
  when p_in_turn then 'exists (select from ' || p_rows || ' and order_id = o.id offset 0)'
  else 'o.id = any (array(select order_id from ' || p_rows || '))'
end;

-- The conditions that an index answers with few rows, as fixed SQL over the filter ($1) and the
-- branch ids ($2). No caller's text ever becomes SQL.
create function private.narrowing_conditions(p_filter private.order_filter, p_in_turn boolean)
returns text[]
language sql
immutable
return array_remove(
  array[
    case when (p_filter).customer_id is not null then 'o.customer_id = ($1).customer_id' end,
    case when (p_filter).status <> 'delivered' then 'o.status = ($1).status' end,
    case when (p_filter).open then 'private.is_open(o.status)' end,
    case when (p_filter).unpaid then 'private.is_unpaid(o.status, o.paid, o.total)' end,
    case when (p_filter).due_from is not null then 'o.due_at >= ($1).due_from' end,
    case when (p_filter).due_before is not null then 'o.due_at < ($1).due_before' end,
    case when (p_filter).created_from is not null then 'o.created_at >= ($1).created_from' end,
    case when (p_filter).delivered_from is not null then
      'o.delivered_at >= ($1).delivered_from'
    end,
    case when (p_filter).cancelled_from is not null then
      'o.cancelled_at >= ($1).cancelled_from'
    end,
    case when (p_filter).concern is not null then
      'private.is_open(o.status) and ($1).concern = any (private.concerns(o, now()))'
    end,
    case when (p_filter).booked_from is not null then private.has_row(
      p_in_turn,
      'public.order_items i
      where i.branch_id = any ($2)
        and i.booked_at >= ($1).booked_from
        and (($1).service_id is null or i.service_id = ($1).service_id)'
    ) end,
    case when (p_filter).paid_from is not null then private.has_row(
      p_in_turn,
      'public.payments p
      where p.branch_id = any ($2)
        and p.created_at >= ($1).paid_from
        and (($1).paid_before is null or p.created_at < ($1).paid_before)
        and (($1).method is null or p.method = ($1).method)'
    ) end,
    case when (p_filter).assignee_id is not null or (p_filter).unassigned then private.has_row(
      p_in_turn,
      'private.unfinished_tasks t
      where t.branch_id = any ($2) and t.holder_id is not distinct from ($1).assignee_id'
    ) end
  ],
  null
);

-- holder_id is null for a task that shows as unassigned.
create view private.unfinished_tasks as
select
  t.id,
  t.branch_id,
  t.order_id,
  t.due_at,
  (
    select u.id from public.users u where u.id = t.assignee_id and private.works_at(u, t.branch_id)
  ) as holder_id
from public.tasks t
where private.is_unfinished(t.status);

create function private.orders_passing(
  p_filter private.order_filter,
  p_branch_ids uuid[],
  p_ids uuid[]
)
returns uuid[]
language plpgsql
stable
as $$
begin
  if p_ids <> '{}' then
    execute format(
      'select array(select o.id from public.orders o where %s order by o.number)',
      array_to_string(
        array['o.id = any ($3)', '(($1).status is null or o.status = ($1).status)']
          || private.narrowing_conditions(p_filter, true),
        ' and '
      )
    )
    into p_ids
    using p_filter, p_branch_ids, p_ids;
  end if;
  return p_ids;
end;
$$;
