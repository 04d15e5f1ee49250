-- Managing users. Edge Functions call these as the caller, then do the part that needs Auth.

create function private.manages_user(p_caller public.users, p_user public.users)
returns boolean
language sql
immutable
return (p_caller).role = 'owner'
  or ((p_user).role = 'staff' and (p_user).branch_ids <@ (p_caller).branch_ids);

create function private.require_manages(p_caller public.users, p_user public.users)
returns void
language plpgsql
stable
as $$
begin
  if not private.manages_user(p_caller, p_user) then
    perform private.refuse(
      403, 'A manager can manage only staff who work wholly in their branches.'
    );
  end if;
end;
$$;

create function private.checked_user(p_caller public.users, p_user public.users)
returns public.users
language plpgsql
stable
as $$
begin
  perform private.require(p_user.role is not null, 'Choose a role.', 'role');
  p_user.branch_ids := array(select distinct unnest(p_user.branch_ids) order by 1);

  perform private.require_manages(p_caller, p_user);
  perform private.require_own_branches(p_caller, p_user.branch_ids);
  perform private.require(
    p_user.role = 'owner' or p_user.branch_ids <> '{}', 'Choose at least one branch.', 'branch_ids'
  );
  p_user.name := private.required_text(p_user.name, 80, 'name', 'name');
  return p_user;
end;
$$;

-- Changes to a business's users take turns, and the caller is read again after the wait. Nobody
-- can demote themselves, so two owners acting on each other always leave one.
create function private.lock_staff()
returns public.users
language plpgsql
as $$
declare
  v_caller public.users := private.require_caller('manager');
begin
  perform 1 from public.businesses where id = v_caller.business_id for no key update;
  return private.require_caller('manager');
end;
$$;

create function private.managed_user(p_caller public.users, p_user_id uuid)
returns public.users
language plpgsql
stable
as $$
declare
  v_user public.users;
begin
  select * into v_user from public.users where id = p_user_id;

  if not found or not private.sees_user(p_caller, v_user) then
    perform private.refuse(404, 'This person was not found in your branches.');
  end if;
  perform private.require_manages(p_caller, v_user);
  return v_user;
end;
$$;

create function public.list_users()
returns json
language plpgsql
stable
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller('manager');
begin
  return json_build_object('rows', array(
    select json_build_object(
      'id', u.id, 'name', u.name, 'email', u.email, 'role', u.role, 'branch_ids', u.branch_ids,
      'active', u.active, 'must_change_password', u.must_change_password,
      'editable', private.manages_user(v_caller, u),
      'works_at', array(
        select id from unnest(v_caller.branch_ids) id where private.works_at(u, id)
      )
    )
    from public.users u
    where private.sees_user(v_caller, u)
    order by u.active desc, lower(u.name)
  ));
end;
$$;

-- Returns the users row to insert, less the auth_subject that only the service key may set.
create function public.prepare_invite(p_user jsonb)
returns jsonb
language plpgsql
stable
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller('manager');
  v_user public.users :=
    private.checked_user(v_caller, private.read_input(null::public.users, p_user));
  v_email text := private.optional_email(v_user.email);
begin
  perform private.require(v_email is not null, 'Enter the email.', 'email');

  return jsonb_build_object(
    'business_id', v_caller.business_id,
    'name', v_user.name,
    'email', v_email,
    'role', v_user.role,
    'branch_ids', v_user.branch_ids
  );
end;
$$;

create function public.update_user(p_user_id uuid, p_user jsonb)
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.lock_staff();
  v_old public.users := private.managed_user(v_caller, p_user_id);
  v_new public.users := private.read_input(v_old, jsonb_strip_nulls(p_user));
begin
  if v_old.id = v_caller.id and (v_new.role <> v_old.role or not v_new.active) then
    perform private.refuse(403, 'You cannot change your own role or deactivate yourself.');
  end if;
  v_new := private.checked_user(v_caller, v_new);

  update public.users
  set name = v_new.name, role = v_new.role, branch_ids = v_new.branch_ids, active = v_new.active
  where id = p_user_id
  returning * into v_new;

  delete from public.device_tokens where user_id = p_user_id and not v_new.active;
  perform private.raise_revisions(v_caller.branch_ids);
  return to_jsonb(v_new);
end;
$$;

create function private.has_history(p_user_id uuid)
returns boolean
language sql
stable
return exists (select from public.activity_events where actor_id = p_user_id)
  or exists (select from public.tasks where assignee_id = p_user_id);

-- Deactivates the user, so they gain no history while their account and then this row are removed.
create function public.prepare_user_deletion(p_user_id uuid)
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_user jsonb := public.update_user(p_user_id, '{"active": false}');
begin
  perform private.require(
    not private.has_history(p_user_id),
    'This person has history, so they cannot be deleted. You can deactivate them instead.'
  );
  return v_user;
end;
$$;
