-- +goose Up
CREATE TABLE rooms (
    id text PRIMARY KEY,
    owner_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence bigint NOT NULL,
    name text NOT NULL,
    follow_code text NOT NULL UNIQUE,
    time_zone text NOT NULL,
    last_used_at timestamptz NOT NULL,
    rehearsal_until timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX rooms_changes ON rooms (owner_id, sequence);

CREATE TABLE songs (
    id text PRIMARY KEY,
    owner_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence bigint NOT NULL,
    title text NOT NULL,
    author text NOT NULL,
    key text NOT NULL,
    ccli_number text,
    copyright text NOT NULL,
    language text NOT NULL,
    sections jsonb NOT NULL,
    arrangements jsonb NOT NULL,
    translations jsonb NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    ancestor_times jsonb
);
CREATE INDEX songs_changes ON songs (owner_id, sequence);

CREATE TABLE text_slides (
    id text PRIMARY KEY,
    owner_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence bigint NOT NULL,
    title text NOT NULL,
    text text NOT NULL,
    notes text NOT NULL,
    auto_advance_sec integer
);
CREATE INDEX text_slides_changes ON text_slides (owner_id, sequence);

CREATE TABLE media_slides (
    id text PRIMARY KEY,
    owner_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence bigint NOT NULL,
    kind text NOT NULL,
    title text NOT NULL,
    storage_path text NOT NULL,
    fit text NOT NULL,
    notes text NOT NULL,
    auto_advance_sec integer
);
CREATE INDEX media_slides_changes ON media_slides (owner_id, sequence);

CREATE TABLE timers (
    id text PRIMARY KEY,
    owner_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence bigint NOT NULL,
    mode text NOT NULL,
    duration_sec integer NOT NULL,
    label text NOT NULL,
    target_time text
);
CREATE INDEX timers_changes ON timers (owner_id, sequence);

-- room_id does not cascade here or in styles: the server deletes these rows itself, to write their tombstones.
CREATE TABLE setlist_items (
    -- Byte order, so that PostgreSQL and the apps break ties in position alike.
    id text COLLATE "C" PRIMARY KEY,
    owner_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence bigint NOT NULL,
    room_id text NOT NULL REFERENCES rooms DEFERRABLE INITIALLY DEFERRED,
    position bigint NOT NULL,
    kind text NOT NULL,
    ref_id text NOT NULL,
    arrangement_id text,
    key_override text,
    loop boolean NOT NULL
);
CREATE INDEX setlist_items_changes ON setlist_items (owner_id, sequence);
CREATE INDEX setlist_items_room ON setlist_items (room_id, position, id);
CREATE INDEX setlist_items_ref ON setlist_items (ref_id);

CREATE TABLE playlists (
    id text PRIMARY KEY,
    owner_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence bigint NOT NULL,
    name text NOT NULL,
    items jsonb NOT NULL
);
CREATE INDEX playlists_changes ON playlists (owner_id, sequence);

CREATE TABLE styles (
    id text PRIMARY KEY,
    owner_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence bigint NOT NULL,
    room_id text NOT NULL REFERENCES rooms DEFERRABLE INITIALLY DEFERRED,
    role text NOT NULL,
    font text NOT NULL,
    size_pt integer NOT NULL,
    color text NOT NULL,
    bg text NOT NULL,
    lower_third boolean NOT NULL,
    lower_third_position text NOT NULL,
    alignment text NOT NULL,
    text_effect text NOT NULL,
    second_language text,
    show_captions boolean NOT NULL
);
CREATE INDEX styles_changes ON styles (owner_id, sequence);
CREATE INDEX styles_room ON styles (room_id);

CREATE TABLE tombstones (
    owner_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    collection text NOT NULL,
    id text NOT NULL,
    sequence bigint NOT NULL,
    -- Empty for library records, which every volunteer sees.
    room_id text NOT NULL,
    PRIMARY KEY (owner_id, id, collection)
);
CREATE INDEX tombstones_changes ON tombstones (owner_id, sequence);

CREATE TABLE idempotency_keys (
    owner_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    key text NOT NULL,
    request text NOT NULL,
    result bytea NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, key, request)
);
CREATE INDEX idempotency_keys_created ON idempotency_keys (created_at);

CREATE TABLE sync_epoch (seed uuid NOT NULL);
INSERT INTO sync_epoch VALUES (gen_random_uuid());

-- +goose Down
DROP TABLE sync_epoch, idempotency_keys, tombstones, styles, playlists, setlist_items,
    timers, media_slides, text_slides, songs, rooms;
