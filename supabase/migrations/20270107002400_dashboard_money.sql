-- Dashboard figures on money. Revenue is payments, by the time that they were taken.

create function private.revenue_between(p_branch_ids uuid[], p_from timestamptz, p_to timestamptz)
returns numeric
language plpgsql
stable
as $$
begin
  return (
    select coalesce(sum(amount), 0)
    from public.payments
    where branch_id = any (p_branch_ids) and created_at >= p_from and created_at < p_to
  );
end;
$$;

-- p_amount spares the sum where the caller already has it.
create function private.revenue_figure(
  p_scope private.dashboard_scope,
  p_span private.span,
  p_amount numeric default null
)
returns jsonb
language plpgsql
stable
as $$
declare
  v_amount numeric := coalesce(
    p_amount, private.revenue_between(p_scope.branch_ids, p_span.starts, p_scope.tomorrow)
  );
  v_before numeric :=
    private.revenue_between(p_scope.branch_ids, p_span.before_starts, p_span.before_ends);
begin
  return private.figure(p_scope, v_amount, jsonb_build_object('paid_from', p_span.starts))
    || jsonb_build_object('before', v_before);
end;
$$;

create type private.taking as (branch_id uuid, method public.payment_method, amount numeric);

create function private.period_takings(p_scope private.dashboard_scope)
returns private.taking[]
language plpgsql
stable
as $$
begin
  return array(
    select row(branch_id, method, sum(amount))::private.taking
    from public.payments
    where branch_id = any (p_scope.branch_ids)
      and created_at >= (p_scope.period).starts and created_at < p_scope.tomorrow
    group by branch_id, method
  );
end;
$$;

create function private.period_revenue_figures(
  p_scope private.dashboard_scope,
  p_takings private.taking[]
)
returns jsonb
language plpgsql
stable
as $$
begin
  return (
    with by_method as (
      select method, coalesce(sum(amount), 0) as amount
      from unnest(enum_range(null::public.payment_method)) method
      left join unnest(p_takings) using (method)
      group by method
    )
    select
      jsonb_object_agg('revenue_' || method, private.figure(
        p_scope, amount, jsonb_build_object('paid_from', (p_scope.period).starts, 'method', method)
      ))
      || jsonb_build_object(
        'revenue_period', private.revenue_figure(p_scope, p_scope.period, sum(amount))
      )
    from by_method
  );
end;
$$;

create function private.unpaid_figures(p_scope private.dashboard_scope)
returns jsonb
language plpgsql
stable
as $$
begin
  return (
    select jsonb_build_object(
      'unpaid',
      private.figure(p_scope, coalesce(sum(total), 0), '{"unpaid": true}')
        || jsonb_build_object('orders', count(*)),
      'delivered_unpaid',
      private.figure(
        p_scope,
        count(*) filter (where status = 'delivered'),
        '{"unpaid": true, "status": "delivered"}'
      )
    )
    from public.orders
    where branch_id = any (p_scope.branch_ids) and private.is_unpaid(status, paid, total)
  );
end;
$$;

create function private.revenue_bars(p_scope private.dashboard_scope)
returns jsonb[]
language plpgsql
stable
as $$
begin
  return array(
    select jsonb_build_object('starts_at', starts) || private.figure(
      p_scope,
      private.revenue_between(p_scope.branch_ids, starts, ends),
      jsonb_build_object('paid_from', starts, 'paid_before', ends)
    )
    from unnest(p_scope.bar_starts, p_scope.bar_starts[2:] || p_scope.tomorrow) bar (starts, ends)
    order by starts
  );
end;
$$;

create function private.top_services(p_scope private.dashboard_scope)
returns jsonb[]
language plpgsql
stable
as $$
declare
  v_start timestamptz := (p_scope.period).starts;
begin
  return array(
    with booked as (
      select service_id, sum(line_total) as amount
      from public.order_items
      where branch_id = any (p_scope.branch_ids)
        and booked_at >= v_start and booked_at < p_scope.tomorrow
      group by service_id
    )
    select jsonb_build_object('service_id', s.id, 'name', s.name) || private.figure(
      p_scope, booked.amount, jsonb_build_object('booked_from', v_start, 'service_id', s.id)
    )
    from booked
    join public.services s on s.id = booked.service_id and s.business_id = p_scope.business_id
    order by booked.amount desc, s.id
    limit 5
  );
end;
$$;
