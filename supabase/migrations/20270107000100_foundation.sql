-- The private schema, and the helpers that read input and refuse it.

create schema private;

create extension if not exists pg_trgm with schema extensions;
create extension if not exists unaccent with schema extensions;
create extension if not exists btree_gin with schema extensions;

-- The API turns PTxyz into HTTP status xyz. The hint names the form field at fault.
create function private.refuse(p_status integer, p_message text, p_field text default '')
returns void
language plpgsql
as $$
begin
  raise exception using errcode = 'PT' || p_status, message = p_message, hint = p_field;
end;
$$;

create function private.refuse_as_stale()
returns void
language plpgsql
as $$
begin
  perform private.refuse(409, 'Order changed on another device');
end;
$$;

-- A null condition fails too, so a missing value cannot slip past a rule.
create function private.require(p_condition boolean, p_message text, p_field text default '')
returns void
language plpgsql
as $$
begin
  if p_condition is not true then
    perform private.refuse(422, p_message, p_field);
  end if;
end;
$$;

-- Lays a JSON object over a row. Keys that it leaves out keep the row's values.
create function private.read_input(p_row anyelement, p_input jsonb)
returns anyelement
language plpgsql
stable
as $$
begin
  perform private.require(jsonb_typeof(p_input) = 'object', 'The details are missing.');
  return jsonb_populate_record(p_row, p_input);
exception
  when data_exception then
    perform private.refuse(422, 'A value could not be read: ' || left(sqlerrm, 200));
end;
$$;

-- Trims, and turns blank text into null.
create function private.optional_text(p_text text, p_limit integer, p_label text, p_field text)
returns text
language plpgsql
stable
as $$
declare
  v_text text := nullif(btrim(p_text, E' \t\r\n\u00a0'), '');
begin
  if length(v_text) > p_limit then
    perform private.refuse(
      422,
      format('Keep the %s to %s characters.', p_label, to_char(p_limit, 'FM9,999')),
      p_field
    );
  end if;
  return v_text;
end;
$$;

create function private.required_text(p_text text, p_limit integer, p_label text, p_field text)
returns text
language plpgsql
stable
as $$
declare
  v_text text := private.optional_text(p_text, p_limit, p_label, p_field);
begin
  perform private.require(v_text is not null, format('Enter the %s.', p_label), p_field);
  return v_text;
end;
$$;

create function private.optional_email(p_email text)
returns text
language plpgsql
stable
as $$
declare
  v_email text := lower(private.optional_text(p_email, 254, 'email', 'email'));
begin
  perform private.require(
    v_email is null or v_email ~ '^[^@\s,;<>]+@[^@\s,;<>.]+(\.[^@\s,;<>.]+)+$',
    'Enter an email like name@example.com.',
    'email'
  );
  return v_email;
end;
$$;

create function private.checked_amount(p_amount numeric, p_field text)
returns bigint
language plpgsql
stable
as $$
begin
  perform private.require(p_amount >= 0, 'Enter an amount of zero or more.', p_field);
  perform private.require(
    p_amount <= 1e12,
    'An amount can be at most 1,000,000,000,000 in the currency''s smallest unit.',
    p_field
  );
  return p_amount;
end;
$$;

-- Postgres also takes times, such as infinity, that a phone cannot show.
create function private.is_real_time(p_time timestamptz)
returns boolean
language sql
immutable
return p_time between '1970-01-01Z' and '9999-01-01Z';

-- What search compares: no case, accents or spacing.
create function private.fold(p_text text)
returns text
language sql
immutable
return regexp_replace(
  lower(extensions.unaccent('extensions.unaccent'::regdictionary, normalize(p_text, nfkd))),
  '[\s\u0300-\u036f\u200b-\u200f\u202a-\u202e]',
  '',
  'g'
);
