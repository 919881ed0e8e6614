-- +goose Up
-- A row outlives its slide until the file has been removed, so no file on disk is ever unaccounted for.
CREATE TABLE media_files (
    id text PRIMARY KEY,
    media_slide_id text REFERENCES media_slides ON DELETE SET NULL,
    content_type text NOT NULL,
    size_bytes bigint NOT NULL,
    upload_deadline timestamptz
);
CREATE INDEX media_files_slide ON media_files (media_slide_id);

-- +goose Down
DROP TABLE media_files;
