-- What every write to an order shares: knowing a repeat, dating it and logging it.
-- Locks are always taken in one order: change id, order, tasks, customer, branch counter.

create table private.changes (
  business_id uuid not null,
  id uuid not null,
  action text not null,
  subject_id uuid not null,
  primary key (business_id, id)
);

-- Returns null for a new change, and for a repeat the subject of its first run. Inserting
-- before looking makes an overlapping retry wait for that run.
create function private.claim_change(
  p_caller public.users,
  p_change_id uuid,
  p_action text,
  p_subject_id uuid
)
returns uuid
language plpgsql
as $$
declare
  v_first private.changes;
begin
  perform private.require(p_change_id is not null, 'The change has no id.');

  insert into private.changes (business_id, id, action, subject_id)
  values (p_caller.business_id, p_change_id, p_action, p_subject_id)
  on conflict do nothing;

  if found then
    return null;
  end if;

  select * into v_first
  from private.changes
  where business_id = p_caller.business_id and id = p_change_id;

  perform private.require(v_first.action = p_action, 'That id belongs to another change.');
  return v_first.subject_id;
end;
$$;

-- Checks access, then returns the locked order, or null if the change is a repeat.
create function private.begin_order_change(
  p_caller public.users,
  p_change_id uuid,
  p_action text,
  p_order_id uuid
)
returns public.orders
language plpgsql
as $$
declare
  v_order public.orders := private.visible_order(p_caller, p_order_id);
  v_action text := p_action || ' ' || p_order_id;
begin
  if private.claim_change(p_caller, p_change_id, v_action, p_order_id) is not null then
    return null;
  end if;

  select * into v_order from public.orders where id = p_order_id for no key update;
  return v_order;
end;
$$;

-- A queued change is dated at the tap: never in the future, nor before the order's last move.
create function private.tap_time(p_order public.orders, p_waited_ms numeric)
returns timestamptz
language sql
return greatest(
  clock_timestamp() - least(greatest(p_waited_ms, 0), 1e12) * interval '1 millisecond',
  case
    when (p_order).status_version = 0 then (p_order).created_at
    else (p_order).status_times[cardinality((p_order).status_times)]
  end
);

-- Tells the phones that poll these branches to look again.
create function private.raise_revisions(p_branch_ids uuid[])
returns void
language plpgsql
as $$
declare
  v_branch_id uuid;
begin
  for v_branch_id in select distinct unnest(p_branch_ids) order by 1 loop
    update private.branch_counters set revision = revision + 1 where branch_id = v_branch_id;
  end loop;
end;
$$;

-- The message is the actor's name and then p_deed, which never holds a customer's details.
create function private.log_event(
  p_caller public.users,
  p_order public.orders,
  p_kind text,
  p_deed text,
  p_at timestamptz default clock_timestamp(),
  p_status public.order_status default null
)
returns void
language plpgsql
as $$
begin
  update public.orders
  set revision = revision + 1, updated_at = clock_timestamp()
  where id = p_order.id;

  perform private.raise_revisions(array[p_order.branch_id]);

  insert into public.activity_events (
    business_id, branch_id, order_id, actor_id, kind, status, message, created_at
  )
  values (
    p_order.business_id, p_order.branch_id, p_order.id, p_caller.id, p_kind, p_status,
    p_caller.name || ' ' || p_deed, p_at
  );
end;
$$;

create function private.money_text(p_business_id uuid, p_amount bigint)
returns text
language sql
stable
return (
  select currency || ' ' || round(p_amount * power(0.1, currency_decimals), currency_decimals)
  from public.businesses
  where id = p_business_id
);
