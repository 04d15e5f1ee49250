-- The branches and spans of time that one dashboard covers.

-- `starts` to now, and the span before it up to the same point.
create type private.span as (
  starts timestamptz,
  before_starts timestamptz,
  before_ends timestamptz
);

create type private.dashboard_scope as (
  business_id uuid,
  branch_ids uuid[],
  base_filter jsonb,
  now timestamptz,
  tomorrow timestamptz,
  today private.span,
  week private.span,
  period private.span,
  bar_starts timestamptz[]
);

-- Where clocks go back to midnight, Postgres reads 00:00 as the second one. The day starts at
-- the first, which is a second after 23:59:59.
create function private.day_start(p_day date, p_zone text)
returns timestamptz
language sql
stable
return least(
  p_day::timestamp at time zone p_zone,
  (p_day - interval '1 second') at time zone p_zone + interval '1 second'
);

create function private.span_from(p_first_day date, p_days integer, p_now timestamptz, p_zone text)
returns private.span
language sql
stable
return row(
  private.day_start(p_first_day, p_zone),
  private.day_start(p_first_day - p_days, p_zone),
  (p_now at time zone p_zone - make_interval(days => p_days)) at time zone p_zone
)::private.span;

create function private.scope_dashboard(
  p_caller public.users,
  p_period text,
  p_branch_id uuid,
  p_now timestamptz
)
returns private.dashboard_scope
language plpgsql
stable
as $$
declare
  v_zone text := (select timezone from public.businesses where id = p_caller.business_id);
  v_today date := p_now at time zone v_zone;
  v_monday date := date_trunc('week', v_today::timestamp);
  v_days integer := case p_period when 'today' then 1 when '7d' then 7 when '30d' then 30 end;
  v_first_day date := v_today - v_days + 1;
  v_scope private.dashboard_scope;
begin
  perform private.require(v_days is not null, 'The period is today, 7d or 30d.', 'period');

  v_scope.business_id := p_caller.business_id;
  v_scope.branch_ids := private.branch_scope(p_caller, p_branch_id);
  v_scope.base_filter := jsonb_strip_nulls(jsonb_build_object('branch_id', p_branch_id));
  v_scope.now := p_now;
  v_scope.tomorrow := private.day_start(v_today + 1, v_zone);
  v_scope.today := private.span_from(v_today, 1, p_now, v_zone);
  v_scope.week := private.span_from(v_monday, 7, p_now, v_zone);
  v_scope.period := private.span_from(v_first_day, v_days, p_now, v_zone);

  if v_days = 1 then
    v_scope.bar_starts := array(
      select generate_series((v_scope.today).starts, v_scope.tomorrow - interval '1 s', '1 hour')
    );
  else
    v_scope.bar_starts := array(
      select private.day_start(v_first_day + n, v_zone) from generate_series(0, v_days - 1) n
    );
  end if;
  return v_scope;
end;
$$;

-- A value, and the list_orders filter that shows the orders behind it.
create function private.figure(p_scope private.dashboard_scope, p_value numeric, p_filter jsonb)
returns jsonb
language sql
stable
return jsonb_build_object('value', p_value, 'filter', (p_scope).base_filter || p_filter);

create function private.hours(p_length interval)
returns numeric
language sql
immutable
return round(extract(epoch from p_length) / 3600, 4);
