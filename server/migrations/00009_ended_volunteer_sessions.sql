-- +goose Up
-- A row lasts until the session's device has sent its final song uses.
-- room_id is not a foreign key: deleting a room ends its volunteers' sessions.
CREATE TABLE ended_volunteer_sessions (
    id text PRIMARY KEY,
    user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    room_id text NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL
);
CREATE INDEX ended_volunteer_sessions_user ON ended_volunteer_sessions (user_id);

-- +goose Down
DROP TABLE ended_volunteer_sessions;
