-- What staff record on an order after intake.

create function private.require_customer_kept(p_order public.orders)
returns void
language plpgsql
stable
as $$
begin
  perform private.require(
    p_order.customer_id is not null,
    'The customer was deleted, so this order takes no more notes or photos.'
  );
end;
$$;

create function public.add_order_note(
  p_change_id uuid,
  p_order_id uuid,
  p_note text,
  p_waited_ms numeric default 0
)
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller();
  v_order public.orders := private.begin_order_change(v_caller, p_change_id, 'note', p_order_id);
  v_at timestamptz := private.tap_time(v_order, p_waited_ms);
begin
  if v_order.id is null then
    return private.order_json(v_caller, p_order_id);
  end if;
  perform private.require_customer_kept(v_order);
  p_note := private.required_text(p_note, 2000, 'note', 'note');

  insert into public.order_notes (
    business_id, branch_id, order_id, change_id, author_id, note, created_at
  )
  values (
    v_order.business_id, v_order.branch_id, p_order_id, p_change_id, v_caller.id, p_note, v_at
  );

  perform private.log_event(
    v_caller, v_order, 'note_added', 'added a note to ' || v_order.number, v_at
  );
  return private.order_json(v_caller, p_order_id);
end;
$$;

insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('photos', 'photos', false, 5 * 1024 * 1024, array['image/jpeg']);

-- The order that a path of the form BUSINESS_ID/ORDER_ID/CHANGE_ID.jpg names, if the caller may
-- use its photos. A deleted customer's files close at once, before Storage removes them.
create function private.order_of_photo(p_path text)
returns uuid
language plpgsql
stable
security definer
set search_path = ''
as $$
declare
  v_uuid constant text := '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
  v_caller public.users := private.caller();
begin
  if split_part(p_path, '/', 1) is distinct from v_caller.business_id::text
    or p_path !~ ('^(?:' || v_uuid || '/){2}' || v_uuid || '\.jpg$')
  then
    return null;
  end if;

  return (
    select id
    from public.orders
    where id = split_part(p_path, '/', 2)::uuid
      and branch_id = any (v_caller.branch_ids)
      and customer_id is not null
  );
end;
$$;

create policy "Users see the photos of orders in their branches" on storage.objects
  for select to authenticated
  using (bucket_id = 'photos' and private.order_of_photo(name) is not null);

create policy "Users add photos to orders in their branches" on storage.objects
  for insert to authenticated
  with check (bucket_id = 'photos' and private.order_of_photo(name) is not null);

create function public.attach_photo(
  p_change_id uuid,
  p_order_id uuid,
  p_file_ref text,
  p_task_id uuid default null,
  p_waited_ms numeric default 0
)
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller();
  v_order public.orders := private.begin_order_change(v_caller, p_change_id, 'photo', p_order_id);
  v_at timestamptz := private.tap_time(v_order, p_waited_ms);
  v_photo_id uuid := gen_random_uuid();
begin
  if v_order.id is null then
    return private.order_json(v_caller, p_order_id);
  end if;
  perform private.require_customer_kept(v_order);
  perform private.require(
    private.order_of_photo(p_file_ref) = p_order_id
      and exists (select from storage.objects where bucket_id = 'photos' and name = p_file_ref),
    'That photo was not uploaded for this order.'
  );

  if p_task_id is not null then
    perform private.require(
      (private.visible_task(v_caller, p_task_id)).order_id = p_order_id,
      'That task belongs to another order.'
    );

    -- If the task has gone to someone else, the photo stays on the order but is not their proof.
    update public.tasks t
    set photo_ids = photo_ids || v_photo_id
    where id = p_task_id and private.may_work_on(v_caller, t)
    returning id into p_task_id;
  end if;

  insert into public.photos (
    id, business_id, branch_id, order_id, task_id, file_ref, taken_by, created_at
  )
  values (
    v_photo_id, v_order.business_id, v_order.branch_id, p_order_id, p_task_id, p_file_ref,
    v_caller.id, v_at
  );

  perform private.log_event(
    v_caller, v_order, 'photo_added', 'added a photo to ' || v_order.number, v_at
  );
  return private.order_json(v_caller, p_order_id);
end;
$$;
