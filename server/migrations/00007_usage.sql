-- +goose Up
-- room_id and song_id are not foreign keys: a row outlives its room and its song.
CREATE TABLE usage_logs (
    id text PRIMARY KEY,
    owner_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    room_id text NOT NULL,
    room_name text NOT NULL,
    song_id text NOT NULL,
    title text NOT NULL,
    author text NOT NULL,
    copyright text NOT NULL,
    ccli_number text,
    used_at timestamptz NOT NULL,
    -- The date of used_at in the room's time zone.
    used_on date NOT NULL,
    UNIQUE (song_id, used_on, room_id)
);
CREATE INDEX usage_logs_report ON usage_logs (owner_id, used_on);

-- +goose Down
DROP TABLE usage_logs;
