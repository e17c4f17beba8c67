-- Each booking as the API sends it, written once per change in place of once per read.
alter table bookings add as_json text not null;

create function iso_time(instant timestamptz) returns text language sql stable
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create function render_booking() returns trigger language plpgsql as $$ begin
  select row_to_json(sent) into new.as_json from (
    select new.id as id, new.studio_id as "studioId", new.customer_id as "customerId", new.vehicle_id as "vehicleId",
      new.station_id as "stationId", iso_time(new.start) as start, iso_time(new."end") as "end", new.status as status,
      new.services as services, new.extension_min as "extensionMin", new.total::text as total, new.notes as notes,
      new.series_id as "seriesId", iso_time(new.reminder_sent_at) as "reminderSentAt", new.created_by as "createdBy",
      iso_time(new.created_at) as "createdAt", new.plate as plate, new.customer_name as "customerName"
  ) sent;
  return new;
end $$;
-- Triggers fire by name, so this follows `label`.
create trigger render before insert or update on bookings for each row execute function render_booking();

-- Lets a calendar read skip, inside the index, the earlier bookings that ended before its range.
drop index bookings_studio_id_start_id_idx;
create index on bookings (studio_id, start, id, "end");
