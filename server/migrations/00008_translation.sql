-- +goose Up
-- The cache is per owner, so that deleting an account also deletes its translated lyrics.
CREATE TABLE translated_lines (
    owner_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    source_language text NOT NULL,
    target_language text NOT NULL,
    source_hash text NOT NULL,
    text text NOT NULL,
    PRIMARY KEY (owner_id, source_language, target_language, source_hash)
);

-- +goose Down
DROP TABLE translated_lines;
