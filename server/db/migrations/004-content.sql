create table polls (
  event_id text primary key references events on update cascade on delete cascade,
  -- Stands for the event in a voter's hash, and unlike its id never changes.
  voter_key text not null default gen_random_uuid(),
  opens_at timestamptz not null,
  closes_at timestamptz not null,
  published boolean not null default false
);

-- Votes go by car number, as results do: a dataset may later give a driver another id.
create table votes (
  event_id text not null references polls on update cascade on delete cascade,
  voter text not null,
  number integer not null,
  primary key (event_id, voter)
);

-- Written with each vote, so that reading a poll never counts its votes.
create table tallies (
  event_id text not null references polls on update cascade on delete cascade,
  number integer not null,
  votes integer not null,
  primary key (event_id, number)
);

-- The operator's own. The season's questions are made from its data when they are read.
create table quiz_questions (
  id text primary key,
  category text not null,
  locale text not null,
  prompt text not null,
  circuit_id text,
  correct text not null,
  wrong json not null
);

create table episodes (
  key integer generated always as identity primary key,
  event_id text not null references events on update cascade,
  session_type text not null,
  title json not null,
  duration_s integer not null,
  published_at timestamptz not null default now(),
  unique (event_id, session_type)
);

create table media (
  file text primary key,
  episode_key integer not null references episodes on delete cascade,
  -- 'video', 'poster', or the language of subtitles.
  role text not null,
  size integer not null
);

create table media_chunks (
  file text not null references media on delete cascade,
  start integer not null,
  data bytea not null,
  primary key (file, start)
);
-- Video does not compress, so do not try.
alter table media_chunks alter data set storage external;
