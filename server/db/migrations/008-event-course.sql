-- What a dataset says of an event's course. Its layout already has the length; the rest stays
-- unknown until the next import.
alter table events
  add column length_m integer,
  add column turns integer,
  add column laps integer,
  add column sprint_laps integer;

update events e set length_m = round((l.track->>'lengthM')::numeric)
from layouts l where l.id = e.layout_id;
