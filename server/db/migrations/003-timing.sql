-- `final` is whether the stored recording reaches the feed's `Finalised`.
create table recordings (
  session_id text primary key references sessions on update cascade on delete cascade,
  final boolean not null
);

-- A car's laps, stints and stops are always written and read whole, so each is one JSON list.
create table car_records (
  session_id text not null references recordings on update cascade on delete cascade,
  number integer not null,
  laps json not null,
  stints json not null,
  pit_stops json not null,
  primary key (session_id, number)
);

create table telemetry (
  session_id text not null references recordings on update cascade on delete cascade,
  number integer not null,
  lap integer not null,
  data bytea not null,
  primary key (session_id, number, lap)
);

-- The timing messages of a session that is not final yet, from which a follower can carry on.
create table feed_journal (
  session_id text not null references recordings on update cascade on delete cascade,
  page integer not null,
  messages text not null,
  primary key (session_id, page)
);
