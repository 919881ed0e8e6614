-- +goose Up
-- Both documents are only read and written whole, for which json is cheaper than jsonb.
CREATE TABLE live_states (
    room_id text PRIMARY KEY REFERENCES rooms ON DELETE CASCADE,
    rev bigint NOT NULL,
    state json NOT NULL,
    -- A copy of the records that the screens show, kept current by every record write.
    scene json NOT NULL,
    -- The earlier of the auto-advance and stage message deadlines in state.
    next_deadline_at timestamptz
) WITH (fillfactor = 50);
CREATE INDEX live_states_deadline ON live_states (next_deadline_at) WHERE next_deadline_at IS NOT NULL;

-- +goose Down
DROP TABLE live_states;
