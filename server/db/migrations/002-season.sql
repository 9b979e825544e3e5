-- The dataset (F1DB), the feed and the operator each write columns or rows of their own, and
-- readers combine them. So the order in which they arrive does not matter, and none undoes another.

create table seasons (
  year integer primary key,
  lineup json not null
);

create table drivers (
  id text primary key,
  code text not null,
  name text not null,
  last_name text not null
);

create table teams (
  id text primary key,
  name text not null,
  colour text
);

create table layouts (
  id text primary key,
  track json not null,
  -- The operator's. A point, unlike a share of the lap, holds when a drawing begins elsewhere.
  start_point json,
  clockwise boolean
);

create table events (
  id text primary key,
  season integer not null,
  round integer,
  name text not null,
  grand_prix_id text not null,
  circuit_id text not null,
  circuit_name text not null,
  layout_id text not null,
  country text not null,
  country_code text,
  start_date date not null,
  race_date date not null,
  fan_votes json not null default '[]',
  deductions json not null default '[]',
  -- Null until a dataset lists it, and false once a later one no longer does.
  listed boolean
);
create index on events (season);

create table sessions (
  id text primary key,
  event_id text not null references events on update cascade,
  type text not null,
  listed boolean,
  listed_start timestamptz,
  feed_start timestamptz,
  operator_start timestamptz,
  feed_cancelled boolean not null default false,
  operator_cancelled boolean,
  recorded boolean not null default false,
  last_frame_at timestamptz,
  -- Null when the first result was old news on arrival.
  results_at timestamptz
);
create index on sessions (event_id);

-- In rising order of precedence.
create type result_source as enum ('provisional', 'official', 'operator');

-- Who drove each car number, according to one source.
create table entries (
  session_id text not null references sessions on update cascade on delete cascade,
  source result_source not null,
  cars json not null,
  primary key (session_id, source)
);

-- Results and stops go by car number; the same source's entries name the drivers.
create table classifications (
  session_id text not null,
  source result_source not null,
  results json not null,
  pit_stops json,
  primary key (session_id, source),
  foreign key (session_id, source) references entries on update cascade on delete cascade
);

-- Kept by session, so that it follows the event to whichever layout a dataset later names.
create table learned_tracks (
  session_id text primary key references sessions on update cascade on delete cascade,
  track json,
  mini_sector_count integer not null
);
