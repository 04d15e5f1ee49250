-- An order is paid in full or not at all. Payments are only ever added, never edited.

-- With p_paid false this adds the negative payment that reverses the last one.
create function private.record_payment(
  p_caller public.users,
  p_order public.orders,
  p_paid boolean,
  p_method public.payment_method,
  p_at timestamptz default clock_timestamp()
)
returns void
language plpgsql
as $$
begin
  insert into public.payments (
    business_id, branch_id, order_id, amount, method, taken_by, created_at
  )
  values (
    p_order.business_id, p_order.branch_id, p_order.id,
    case when p_paid then p_order.total else -p_order.total end, p_method, p_caller.id, p_at
  );

  update public.orders set paid = p_paid where id = p_order.id;
end;
$$;

create function private.last_payment(p_order_id uuid)
returns public.payments
language sql
stable
return (select p from public.payments p where order_id = p_order_id order by seq desc limit 1);

create function public.mark_order_paid(
  p_change_id uuid,
  p_order_id uuid,
  p_total bigint,
  p_method text,
  p_waited_ms numeric default 0
)
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller();
  v_order public.orders := private.begin_order_change(v_caller, p_change_id, 'pay', p_order_id);
  v_at timestamptz := private.tap_time(v_order, p_waited_ms);
begin
  if v_order.id is null then
    return private.order_json(v_caller, p_order_id);
  elsif v_order.total is distinct from p_total or v_order.paid or v_order.status = 'cancelled' then
    perform private.refuse_as_stale();
  end if;
  perform private.require(
    p_method = any (enum_range(null::public.payment_method)::text[]),
    'Choose cash, card or other.',
    'method'
  );

  perform private.record_payment(v_caller, v_order, true, p_method::public.payment_method, v_at);
  perform private.log_event(
    v_caller,
    v_order,
    'order_paid',
    format('took %s for %s', private.money_text(v_order.business_id, p_total), v_order.number),
    v_at
  );
  return private.order_json(v_caller, p_order_id);
end;
$$;

-- Names the payment that it saw, so it cannot undo one taken since.
create function public.undo_payment(p_change_id uuid, p_order_id uuid, p_payment_id uuid)
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller('manager');
  v_order public.orders := private.begin_order_change(v_caller, p_change_id, 'unpay', p_order_id);
  v_payment public.payments := private.last_payment(p_order_id);
begin
  if v_order.id is null then
    return private.order_json(v_caller, p_order_id);
  elsif not v_order.paid or v_payment.id is distinct from p_payment_id then
    perform private.refuse_as_stale();
  end if;

  perform private.record_payment(v_caller, v_order, false, v_payment.method);
  perform private.log_event(v_caller, v_order, 'payment_undone', format(
    'undid the payment of %s for %s',
    private.money_text(v_order.business_id, v_order.total),
    v_order.number
  ));
  return private.order_json(v_caller, p_order_id);
end;
$$;
