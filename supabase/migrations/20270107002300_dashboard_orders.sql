-- Dashboard figures on where the orders are and how fast they move.

create function private.open_order_figures(p_scope private.dashboard_scope)
returns jsonb
language plpgsql
stable
as $$
begin
  return (
    with groups as (
      select
        o.status,
        private.concerns(o, p_scope.now) as concerns,
        count(*) as orders,
        count(*) filter (
          where o.due_at >= (p_scope.today).starts and o.due_at < p_scope.tomorrow
        ) as due_today,
        min(o.created_at) as oldest_at
      from public.orders o
      where o.branch_id = any (p_scope.branch_ids) and private.is_open(o.status)
      group by 1, 2
    ),
    tiles (key, filter) as (
      select status::text, jsonb_build_object('status', status)
      from unnest(enum_range(null::public.order_status)) status
      where private.is_open(status)
      union all
      select concern, jsonb_build_object('concern', concern)
      from unnest(array[
        'overdue', 'overdue_not_ready', 'overdue_awaiting_delivery',
        'overdue_awaiting_collection', 'due_soon', 'late_pickup'
      ]) concern
    )
    select
      jsonb_object_agg(key, (
        select private.figure(p_scope, coalesce(sum(orders), 0), filter)
          || jsonb_build_object('oldest_at', min(oldest_at))
        from groups
        where key = status::text or key = any (concerns)
      ))
      || jsonb_build_object('due_today', (
        select private.figure(p_scope, coalesce(sum(due_today), 0), jsonb_build_object(
          'open', true, 'due_from', (p_scope.today).starts, 'due_before', p_scope.tomorrow
        ))
        from groups
      ))
    from tiles
  );
end;
$$;

create function private.today_figures(p_scope private.dashboard_scope)
returns jsonb
language plpgsql
stable
as $$
declare
  v_start timestamptz := (p_scope.today).starts;
  v_new bigint;
  v_booked numeric;
  v_delivered bigint;
  v_cancelled bigint;
begin
  select count(*), coalesce(sum(total) filter (where status <> 'cancelled'), 0)
  into v_new, v_booked
  from public.orders
  where branch_id = any (p_scope.branch_ids)
    and created_at >= v_start and created_at < p_scope.tomorrow;

  select count(*) into v_delivered
  from public.orders
  where branch_id = any (p_scope.branch_ids)
    and delivered_at >= v_start and delivered_at < p_scope.tomorrow;

  select count(*) into v_cancelled
  from public.orders
  where branch_id = any (p_scope.branch_ids)
    and status = 'cancelled' and cancelled_at >= v_start and cancelled_at < p_scope.tomorrow;

  return jsonb_build_object(
    'new_today', private.figure(p_scope, v_new, jsonb_build_object('created_from', v_start)),
    'booked_today', private.figure(p_scope, v_booked, jsonb_build_object('booked_from', v_start)),
    'delivered', private.figure(
      p_scope, v_delivered, jsonb_build_object('delivered_from', v_start)
    ),
    'cancelled', private.figure(
      p_scope, v_cancelled, jsonb_build_object('status', 'cancelled', 'cancelled_from', v_start)
    )
  );
end;
$$;

create type private.branch_deliveries as (
  branch_id uuid,
  orders bigint,
  ready_on_time bigint,
  total_turnaround interval
);

create function private.deliveries_between(
  p_branch_ids uuid[],
  p_from timestamptz,
  p_to timestamptz
)
returns private.branch_deliveries[]
language plpgsql
stable
as $$
begin
  return array(
    select (
      select row(
        branch.id,
        count(*),
        count(*) filter (where ready_at <= due_at),
        sum(delivered_at - created_at)
      )::private.branch_deliveries
      from public.orders
      where branch_id = branch.id and delivered_at >= p_from and delivered_at < p_to
    )
    from unnest(p_branch_ids) branch (id)
  );
end;
$$;

create function private.turnaround_hours(p_deliveries private.branch_deliveries[])
returns numeric
language plpgsql
immutable
as $$
begin
  return (select private.hours(sum(total_turnaround) / sum(orders)) from unnest(p_deliveries));
end;
$$;

create function private.turnaround_figures(
  p_scope private.dashboard_scope,
  p_deliveries private.branch_deliveries[]
)
returns jsonb
language plpgsql
stable
as $$
declare
  v_period private.span := p_scope.period;
  v_filter jsonb := jsonb_build_object('delivered_from', v_period.starts);
  v_hours numeric := private.turnaround_hours(p_deliveries);
  v_hours_before numeric := private.turnaround_hours(
    private.deliveries_between(p_scope.branch_ids, v_period.before_starts, v_period.before_ends)
  );
  v_ready_share numeric := (
    select round(sum(ready_on_time) / nullif(sum(orders), 0), 4) from unnest(p_deliveries)
  );
begin
  return jsonb_build_object(
    'turnaround_hours',
    private.figure(p_scope, v_hours, v_filter) || jsonb_build_object('before', v_hours_before),
    'ready_on_time',
    private.figure(p_scope, v_ready_share, v_filter)
  );
end;
$$;

create function private.status_hours(p_scope private.dashboard_scope)
returns jsonb
language plpgsql
stable
as $$
declare
  -- Subscripts are several times faster here than unnesting each order's array.
  v_averages float8[] := (
    select array[
      avg(status_seconds[1]), avg(status_seconds[2]), avg(status_seconds[3]),
      avg(status_seconds[4]), avg(status_seconds[5])
    ]
    from public.orders
    where branch_id = any (p_scope.branch_ids)
      and delivered_at >= (p_scope.period).starts and delivered_at < p_scope.tomorrow
  );
begin
  return (
    select jsonb_object_agg(status, private.hours(make_interval(secs => seconds)))
    from unnest(enum_range(null::public.order_status), v_averages) average (status, seconds)
    where private.is_open(status)
  );
end;
$$;
