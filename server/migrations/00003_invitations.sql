-- +goose Up
CREATE TABLE invitations (
    code_hash text PRIMARY KEY,
    room_id text NOT NULL REFERENCES rooms ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX invitations_room ON invitations (room_id);

-- +goose Down
DROP TABLE invitations;
