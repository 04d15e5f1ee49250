-- Moving an order: forward, one step back, or to cancelled.

-- The one place where a status changes.
create function private.enter_status(
  p_caller public.users,
  p_order public.orders,
  p_status public.order_status,
  p_at timestamptz
)
returns public.orders
language plpgsql
as $$
declare
  v_kind text := 'order_moved';
  v_deed text := 'marked %s %s';
begin
  if p_status = 'cancelled' then
    v_kind := 'order_cancelled';
    v_deed := case when p_order.paid then 'cancelled and refunded %s' else 'cancelled %s' end;
  elsif p_status < p_order.status then
    v_kind := 'order_stepped_back';
    v_deed := 'moved %s back to %s';
  end if;

  update public.orders
  set
    status = p_status,
    status_version = status_version + 1,
    status_history = status_history || p_status,
    status_times = status_times || p_at,
    ready_at = case when p_status = 'ready' then p_at else ready_at end,
    delivered_at = case when p_status = 'delivered' then p_at end,
    cancelled_at = case when p_status = 'cancelled' then p_at end
  where id = p_order.id
  returning * into p_order;

  if not private.is_open(p_status) then
    update public.tasks
    set status = 'cancelled', cancelled_at = p_at
    where order_id = p_order.id and private.is_unfinished(status);
  end if;

  v_deed := format(v_deed, p_order.number, replace(p_status::text, '_', ' '));
  perform private.log_event(p_caller, p_order, v_kind, v_deed, p_at, p_status);
  return p_order;
end;
$$;

create function private.check_move(p_caller public.users, p_order public.orders, p_status text)
returns void
language plpgsql
stable
as $$
declare
  v_own jsonb := private.moves_from(p_order, p_order.status, p_caller.role);
  v_any jsonb := private.moves_from(p_order, p_order.status, 'owner');
begin
  perform private.require(
    p_status in (select value from jsonb_each_text(v_any)),
    replace(format('An order cannot go from %s to %s.', p_order.status, p_status), '_', ' ')
  );

  if not exists (select from jsonb_each_text(v_own) where value = p_status) then
    perform private.refuse(403, format(
      'Only an owner or manager can %s.',
      case when p_status = 'cancelled' then 'cancel a paid order' else 'step an order back' end
    ));
  end if;
end;
$$;

-- Keeps the reason, takes the lines out of the booked figures and refunds any payment.
create function private.unbook_order(p_caller public.users, p_order public.orders, p_reason text)
returns void
language plpgsql
as $$
declare
  v_reason text := private.required_text(p_reason, 300, 'reason', 'reason');
begin
  update public.orders set cancel_reason = v_reason where id = p_order.id;
  update public.order_items set booked_at = null where order_id = p_order.id;

  if p_order.paid then
    perform private.record_payment(
      p_caller, p_order, false, (private.last_payment(p_order.id)).method
    );
  end if;
end;
$$;

-- A cancel refunds, so it can say in p_paid whether the user saw the order as paid.
create function public.move_order(
  p_change_id uuid,
  p_order_id uuid,
  p_status_version integer,
  p_status text,
  p_reason text default null,
  p_paid boolean default null,
  p_waited_ms numeric default 0
)
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller();
  v_order public.orders := private.begin_order_change(v_caller, p_change_id, 'move', p_order_id);
begin
  if v_order.id is null then
    return private.order_json(v_caller, p_order_id);
  elsif v_order.status_version is distinct from p_status_version
    or (p_status = 'cancelled' and v_order.paid <> p_paid)
  then
    perform private.refuse_as_stale();
  end if;
  perform private.check_move(v_caller, v_order, p_status);

  if p_status = 'cancelled' then
    perform private.unbook_order(v_caller, v_order, p_reason);
  end if;
  perform private.enter_status(
    v_caller, v_order, p_status::public.order_status, private.tap_time(v_order, p_waited_ms)
  );

  -- Checked last, when the branch counter is locked against save_branch.
  if v_order.status = 'delivered' then
    perform private.require(
      (select active from public.branches where id = v_order.branch_id),
      'This branch is no longer active, so its orders cannot be reopened.'
    );
  end if;
  return private.order_json(v_caller, p_order_id);
end;
$$;
