-- +goose Up
CREATE TABLE displays (
    id text PRIMARY KEY,
    room_id text NOT NULL REFERENCES rooms ON DELETE CASCADE,
    kind text NOT NULL,
    role text NOT NULL,
    name text NOT NULL,
    token_hash text NOT NULL UNIQUE,
    -- The token that was issued in exchange for the short code of a browser link.
    redeemed_token_hash text UNIQUE,
    last_seen timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX displays_room ON displays (room_id);

-- display_id has no foreign key: an unpaired display gets its row when its code is claimed.
CREATE TABLE pairing_codes (
    code text PRIMARY KEY,
    display_id text NOT NULL,
    kind text NOT NULL,
    -- The token of the unpaired display that shows the code. Null for the code of a browser link.
    token_hash text UNIQUE,
    expires_at timestamptz NOT NULL,
    claimed boolean NOT NULL
);
CREATE INDEX pairing_codes_display ON pairing_codes (display_id);
CREATE INDEX pairing_codes_expiry ON pairing_codes (expires_at);

CREATE TABLE server_instances (
    id text PRIMARY KEY,
    heartbeat_at timestamptz NOT NULL
);

-- The displays and followers that one instance serves in one room.
CREATE TABLE room_connections (
    room_id text NOT NULL REFERENCES rooms ON DELETE CASCADE,
    instance_id text NOT NULL REFERENCES server_instances ON DELETE CASCADE,
    connections json NOT NULL,
    PRIMARY KEY (room_id, instance_id)
);
CREATE INDEX room_connections_instance ON room_connections (instance_id);

-- rev rises with every change to a room's displays or connections, so that instances can poll for changes.
CREATE TABLE presence_revisions (
    room_id text PRIMARY KEY REFERENCES rooms ON DELETE CASCADE,
    rev bigint NOT NULL
);

-- +goose Down
DROP TABLE presence_revisions, room_connections, server_instances, pairing_codes, displays;
