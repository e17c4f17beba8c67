create extension if not exists btree_gist;

create table stations (
  studio_id uuid not null default current_studio() references studios,
  id uuid not null default gen_random_uuid(),
  name text not null,
  active boolean not null default true,
  sort_order int not null,
  primary key (studio_id, id)
);
call confine_to_studio('stations');
call sync_to_phones('stations');

create table services (
  studio_id uuid not null default current_studio() references studios,
  id uuid not null default gen_random_uuid(),
  name text not null,
  duration_min int not null check (duration_min > 0),
  price numeric(10, 2) not null,
  vat_rate numeric(4, 2) not null,
  active boolean not null default true,
  primary key (studio_id, id)
);
call confine_to_studio('services');
call sync_to_phones('services');

create table bookings (
  studio_id uuid not null default current_studio(),
  id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  vehicle_id uuid not null,
  station_id uuid not null,
  start timestamptz not null,
  "end" timestamptz not null,
  status text not null default 'pending'
    check (status in ('pending', 'confirmed', 'in_progress', 'ready', 'released', 'cancelled', 'no_show')),
  -- Each service as it stood when booked: serviceId, name, priceAtBooking, vatRate, durationAtBooking.
  services jsonb not null,
  extension_min int not null default 0 check (extension_min between 0 and 480),
  total numeric(12, 2) not null,
  notes text,
  series_id uuid,
  reminder_sent_at timestamptz,
  created_by uuid,
  created_at timestamptz not null default now(),
  -- Copies that triggers keep current, so that a calendar needs neither joins nor the customer list.
  plate text not null,
  customer_name text not null,
  primary key (studio_id, id),
  foreign key (studio_id, customer_id) references customers,
  foreign key (studio_id, vehicle_id) references vehicles,
  foreign key (studio_id, station_id) references stations,
  foreign key (studio_id, created_by) references users on delete set null (created_by),
  check ("end" > start and "end" - start <= interval '336 hours')
);
call confine_to_studio('bookings');
call sync_to_phones('bookings');
create index on bookings (studio_id, start, id);
create index on bookings (studio_id, customer_id, start);
create index on bookings (studio_id, vehicle_id, start);

create table blocks (
  studio_id uuid not null default current_studio(),
  id uuid not null default gen_random_uuid(),
  station_id uuid not null,
  start timestamptz not null,
  "end" timestamptz not null,
  label text not null,
  primary key (studio_id, id),
  foreign key (studio_id, station_id) references stations
);
call confine_to_studio('blocks');
call sync_to_phones('blocks');

-- All time that bookings and blocks hold, kept by triggers, so that no code can store an overlap.
create table station_time (
  studio_id uuid not null,
  id uuid not null,
  station_id uuid not null,
  start timestamptz not null,
  "end" timestamptz not null,
  primary key (studio_id, id),
  check ("end" > start and "end" - start <= interval '336 hours'),
  constraint no_overlap exclude using gist (station_id with =, tstzrange(start, "end") with &&, studio_id with =) deferrable
);
create index on station_time (studio_id, station_id, start);
call confine_to_studio('station_time');

create function hold_station() returns trigger language plpgsql as $$ begin
  if tg_op <> 'INSERT' then delete from station_time where studio_id = old.studio_id and id = old.id; end if;
  if tg_op = 'DELETE' or new.deleted_at is not null then return null; end if;
  if tg_table_name = 'bookings' then
    if new.status = 'cancelled' then return null; end if;
  end if;
  insert into station_time values (new.studio_id, new.id, new.station_id, new.start, new."end");
  return null;
end $$;
create trigger hold after insert or update or delete on blocks for each row execute function hold_station();
create trigger hold after insert or delete on bookings for each row execute function hold_station();
create trigger hold_moved after update on bookings for each row
  when ((old.station_id, old.start, old."end", old.status = 'cancelled', old.deleted_at)
    is distinct from (new.station_id, new.start, new."end", new.status = 'cancelled', new.deleted_at))
  execute function hold_station();

create function label_booking() returns trigger language plpgsql as $$ begin
  new.plate := (select plate from vehicles where studio_id = new.studio_id and id = new.vehicle_id);
  new.customer_name := (select name from customers where studio_id = new.studio_id and id = new.customer_id);
  return new;
end $$;
create trigger label before insert or update of customer_id, vehicle_id on bookings
  for each row execute function label_booking();

create function relabel_bookings() returns trigger language plpgsql as $$ begin
  if tg_table_name = 'customers' then
    update bookings set customer_name = new.name where studio_id = new.studio_id and customer_id = new.id;
  else
    update bookings set plate = new.plate where studio_id = new.studio_id and vehicle_id = new.id;
  end if;
  return null;
end $$;
create trigger relabel after update of name on customers
  for each row when (old.name <> new.name) execute function relabel_bookings();
create trigger relabel after update of plate on vehicles
  for each row when (old.plate <> new.plate) execute function relabel_bookings();

-- Recounts the visit figures of the given customers or vehicles from their whole history.
create procedure recount_visits(kind text, ids uuid[]) language plpgsql as $$ begin
  if ids is null then return; end if;
  execute format($sql$
    update %1$ss t set (visits, spent, no_shows, last_visit_at, last_service_ids) = (
      select count(*) filter (where visit), coalesce(sum(total) filter (where status in ('ready', 'released')), 0),
        count(*) filter (where status = 'no_show'), max(start) filter (where visit),
        coalesce(jsonb_path_query_array((array_agg(services order by start desc) filter (where visit))[1], '$[*].serviceId'), '[]')
      from bookings b, lateral (select status in ('in_progress', 'ready', 'released')) v (visit)
      where b.studio_id = t.studio_id and b.%1$s_id = t.id and b.deleted_at is null)
    where t.studio_id = current_studio() and t.id = any ($1)$sql$, kind) using ids;
end $$;

create function keep_visit_figures() returns trigger language plpgsql as $$
declare customer_ids uuid[]; vehicle_ids uuid[];
begin
  if tg_op = 'UPDATE' then
    select array_agg(distinct side.customer_id), array_agg(distinct side.vehicle_id) into customer_ids, vehicle_ids
    from (
      select customer_id, vehicle_id from (
        select id, customer_id, vehicle_id, status, start, services, deleted_at from changed
        union all
        select id, customer_id, vehicle_id, status, start, services, deleted_at from earlier
      ) both_sides
      where status not in ('pending', 'confirmed', 'cancelled')
      group by id, customer_id, vehicle_id, status, start, services, deleted_at having count(*) = 1
    ) side;
  else
    select array_agg(distinct customer_id), array_agg(distinct vehicle_id) into customer_ids, vehicle_ids
    from changed where status not in ('pending', 'confirmed', 'cancelled');
  end if;
  call recount_visits('customer', customer_ids);
  call recount_visits('vehicle', vehicle_ids);
  return null;
end $$;
create trigger figures_on_insert after insert on bookings referencing new table as changed
  execute function keep_visit_figures();
create trigger figures_on_update after update on bookings referencing old table as earlier new table as changed
  execute function keep_visit_figures();
create trigger figures_on_delete after delete on bookings referencing old table as changed
  execute function keep_visit_figures();

-- Who changed what: `changes` maps each field to its values before and after.
create table booking_changes (
  studio_id uuid not null default current_studio(),
  id uuid not null default gen_random_uuid(),
  booking_id uuid not null,
  user_id uuid,
  at timestamptz not null default clock_timestamp(),
  changes jsonb not null,
  primary key (studio_id, id),
  foreign key (studio_id, booking_id) references bookings on delete cascade,
  foreign key (studio_id, user_id) references users on delete set null (user_id)
);
create index on booking_changes (studio_id, booking_id, at);
call confine_to_studio('booking_changes');
