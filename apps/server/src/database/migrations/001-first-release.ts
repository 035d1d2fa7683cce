// The first release's tables and indexes.
import { type Migration, sql } from 'kysely';
import type { EngineKind } from '../engine';

const INDEXED_COLUMNS = [
  'building_id',
  'room_id',
  'template_id',
  'task_id',
  'series_id',
  'inspection_id',
  'issue_id',
  'container_id',
  'asset_id',
];

function commandsFor(kind: EngineKind): string[] {
  // Keys sort by their bytes, whatever language PostgreSQL was set up in.
  const key = kind === 'postgres' ? 'text collate "C"' : 'text';
  const binary = kind === 'postgres' ? 'bytea' : 'blob';
  const keyedOnly = kind === 'postgres' ? '' : 'without rowid';
  return [
    `create table institutions (
      id ${key} primary key,
      name text not null,
      time_zone text not null,
      created_at text not null,
      last_stamp ${key} not null
    )`,
    `create table records (
      id ${key} not null,
      resource ${key} not null,
      institution_id ${key} not null references institutions (id),
      updated_at ${key} not null,
      deleted integer not null,
      status ${key},
      viewer_id ${key},
      for_managers integer not null,
      activity ${key},
      has_companions integer not null,
      ${INDEXED_COLUMNS.map(column => `${column} ${key},`).join('\n')}
      open_series_id ${key},
      others_body text,
      body text not null,
      primary key (id, resource)
    )`,
    'create unique index records_by_stamp on records (institution_id, updated_at)',
    'create index records_by_resource on records (institution_id, resource, updated_at, status)',
    'create index records_by_activity on records (institution_id, activity, updated_at, resource)',
    ...INDEXED_COLUMNS.map(
      column =>
        `create index records_by_${column} on records (${column}, resource, updated_at) where ${column} is not null`
    ),
    `create table accounts (
      user_id ${key} primary key,
      institution_id ${key} not null references institutions (id),
      email ${key} not null unique,
      password_hash text
    )`,
    `create table sessions (
      token_hash ${key} primary key,
      user_id ${key} not null references accounts (user_id),
      expires_at ${key} not null
    ) ${keyedOnly}`,
    `create table links (
      token_hash ${key} primary key,
      kind text not null,
      user_id ${key} references accounts (user_id),
      expires_at ${key} not null
    ) ${keyedOnly}`,
    `create table throttles (
      key ${key} primary key,
      count integer not null,
      resets_at ${key} not null
    ) ${keyedOnly}`,
    `create table receipts (
      key ${key} primary key,
      fingerprint text not null,
      outcome text not null
    )`,
    `create table photos (
      id ${key} primary key,
      institution_id ${key} not null references institutions (id),
      owner_id ${key} not null references accounts (user_id),
      created_at text not null,
      upload_hash text not null,
      bytes ${binary} not null
    )`,
    `create table photo_uses (
      photo_id ${key} not null,
      resource ${key} not null,
      record_id ${key} not null,
      primary key (photo_id, resource, record_id)
    ) ${keyedOnly}`,
  ];
}

export const firstRelease = (kind: EngineKind): Migration => ({
  async up(database) {
    for (const command of commandsFor(kind)) await sql.raw(command).execute(database);
  },
});
