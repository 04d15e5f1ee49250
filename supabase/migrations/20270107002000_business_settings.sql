-- What only an owner changes: branches, the price list and the business's settings.
-- The phone picks a new row's id, so saving twice makes one.

create function private.default_branch_prefix()
returns trigger
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_taken text[] := array(select prefix from public.branches where business_id = new.business_id);
begin
  select 'B' || min(n) into new.prefix
  from generate_series(1, cardinality(v_taken) + 1) n
  where 'B' || n <> all (v_taken);
  return new;
end;
$$;

create trigger default_branch_prefix
  before insert on public.branches
  for each row when (new.prefix is null)
  execute function private.default_branch_prefix();

create function private.add_branch_counter()
returns trigger
language plpgsql
security definer
set search_path = ''
as $$
begin
  insert into private.branch_counters (branch_id) values (new.id);
  return null;
end;
$$;

create trigger add_branch_counter
  after insert on public.branches
  for each row execute function private.add_branch_counter();

create function private.check_branch_change(p_old public.branches, p_new public.branches)
returns void
language plpgsql
as $$
declare
  v_order_count bigint;
begin
  -- Holds off new orders until the change is in.
  select last_order_number into v_order_count
  from private.branch_counters
  where branch_id = p_old.id
  for update;

  perform private.require(
    p_new.prefix = p_old.prefix or v_order_count = 0,
    'The prefix is fixed once a branch has an order.',
    'prefix'
  );
  perform private.require(
    p_new.active or not exists (
      select from public.orders where branch_id = p_old.id and private.is_open(status)
    ),
    'A branch with open orders stays active. Deliver or cancel them first.',
    'active'
  );
end;
$$;

create function private.require_unused_name(p_noun text, p_name text, p_in_use text[])
returns void
language plpgsql
stable
as $$
begin
  perform private.require(
    private.fold(p_name) not in (select private.fold(unnest(p_in_use))),
    format('Another %s already has this name.', p_noun),
    'name'
  );
end;
$$;

create function public.save_branch(p_branch_id uuid, p_branch jsonb)
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller('owner');
  v_old public.branches := (select b from public.branches b where b.id = p_branch_id);
  v_new public.branches := private.read_input(v_old, p_branch);
begin
  if v_old.business_id <> v_caller.business_id then
    perform private.refuse(404, 'This branch was not found.');
  end if;

  v_new.name := private.required_text(v_new.name, 80, 'name', 'name');
  v_new.address := private.optional_text(v_new.address, 300, 'address', 'address');
  v_new.hours := private.optional_text(v_new.hours, 300, 'opening hours', 'hours');
  v_new.prefix := coalesce(nullif(upper(btrim(v_new.prefix)), ''), v_old.prefix);
  v_new.active := coalesce(v_new.active, true);
  perform private.require(
    v_new.prefix is null or v_new.prefix ~ '^[A-Z0-9]{1,6}$',
    'A prefix is 1 to 6 letters or digits.',
    'prefix'
  );
  if v_new.active then
    perform private.require_unused_name('branch', v_new.name, array(
      select name
      from public.branches
      where business_id = v_caller.business_id and active and id <> p_branch_id
    ));
  end if;
  if v_old.id is not null then
    perform private.check_branch_change(v_old, v_new);
  end if;

  insert into public.branches (id, business_id, name, prefix, address, hours, active)
  values (
    p_branch_id, v_caller.business_id, v_new.name, v_new.prefix, v_new.address, v_new.hours,
    v_new.active
  )
  on conflict (business_id, id) do update
  set
    name = excluded.name,
    prefix = excluded.prefix,
    address = excluded.address,
    hours = excluded.hours,
    active = excluded.active
  returning * into v_new;

  perform private.raise_revisions(array[p_branch_id]);
  return to_jsonb(v_new);
exception
  when unique_violation then
    perform private.refuse(422, 'Another branch already uses this prefix.', 'prefix');
end;
$$;

create function public.save_service(p_service_id uuid, p_service jsonb)
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller('owner');
  v_old public.services := (select s from public.services s where s.id = p_service_id);
  v_new public.services := private.read_input(v_old, p_service);
begin
  if v_old.business_id <> v_caller.business_id then
    perform private.refuse(404, 'This service was not found.');
  end if;

  perform private.require(v_new.unit is not null, 'Choose per item or per kg.', 'unit');
  v_new.name := private.required_text(v_new.name, 80, 'name', 'name');
  v_new.price := private.checked_amount(v_new.price, 'price');
  v_new.active := coalesce(v_new.active, true);
  if v_new.active then
    perform private.require_unused_name('service', v_new.name, array(
      select name
      from public.services
      where business_id = v_caller.business_id and active and id <> p_service_id
    ));
  end if;

  insert into public.services (id, business_id, name, unit, price, active)
  values (p_service_id, v_caller.business_id, v_new.name, v_new.unit, v_new.price, v_new.active)
  on conflict (business_id, id) do update
  set name = excluded.name, unit = excluded.unit, price = excluded.price, active = excluded.active
  returning * into v_new;

  return to_jsonb(v_new);
end;
$$;

create function public.set_task_photo_rule(p_required boolean)
returns void
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller('owner');
begin
  perform private.require(p_required is not null, 'Choose on or off.');
  update public.businesses set require_task_photo = p_required where id = v_caller.business_id;
end;
$$;
