create table meta (
  key text primary key,
  value jsonb not null
);

-- Starting from the clock keeps two stores from sharing a revision, which phones compare.
insert into meta values ('revision', to_jsonb(extract(epoch from now())::bigint));

-- No foreign key to sessions: a replay has a timeline and changes nothing in the season.
create table timelines (
  id text primary key,
  session_id text not null,
  layout_id text,
  header jsonb not null,
  track jsonb,
  revision integer not null default 1,
  track_revision integer not null default 1
);

create table frames (
  timeline_id text not null references timelines on update cascade on delete cascade,
  t bigint not null,
  data bytea not null,
  primary key (timeline_id, t)
);
