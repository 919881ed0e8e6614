package song

import (
	"reflect"
	"time"

	"github.com/google/uuid"

	"versicle/server/internal/changefeed"
	"versicle/server/internal/collection"
	"versicle/server/internal/httpapi"
)

const (
	maxTitleLength = 200
	// copySuffix has no words, because the server does not know the interface language.
	copySuffix = " (2)"
)

// WriteResult is the response to a song PUT.
type WriteResult struct {
	Song         Song  `json:"song" doc:"The song that is now stored under the requested id."`
	ConflictCopy *Song `json:"conflictCopy" doc:"The submitted song under a new id, if another device changed the song first."`
}

// SchemaName is the type's name in the OpenAPI file.
func (WriteResult) SchemaName() string { return "SongWriteResult" }

// Register adds the song operations.
func Register(dependencies collection.Dependencies) {
	collection.Register(dependencies, collection.Definition[Song, *WriteResult]{
		Name: "Song", Path: "/songs", PutAccess: httpapi.AccessVolunteer, Put: putSong,
	})
}

func putSong(tx *changefeed.Tx, song, stored *Song) (*WriteResult, error) {
	if err := song.validate(); err != nil {
		return nil, err
	}
	switch {
	case stored == nil:
		return insertSong(tx, song)
	case song.canReplace(stored):
		return saveNextVersion(tx, song)
	case reflect.DeepEqual(song.getContent(), stored.getContent()):
		return &WriteResult{Song: *stored}, nil
	default:
		conflictCopy := song.createCopy(tx.Now)
		return &WriteResult{Song: *stored, ConflictCopy: conflictCopy}, tx.Save(conflictCopy)
	}
}

// insertSong creates a song or restores a deleted one. Each edit used a sequence number, so continuing
// from the tombstone's never repeats a version on which another device's edit could be based.
func insertSong(tx *changefeed.Tx, song *Song) (*WriteResult, error) {
	tombstone, err := tx.FindTombstone(changefeed.Songs, song.ID)
	if err != nil {
		return nil, err
	}
	if tombstone != nil {
		song.Version = max(song.Version, tombstone.Sequence)
	}
	return saveNextVersion(tx, song)
}

func saveNextVersion(tx *changefeed.Tx, song *Song) (*WriteResult, error) {
	song.Version++
	song.UpdatedAt = tx.Now
	if err := tx.Save(song); err != nil {
		return nil, err
	}
	return &WriteResult{Song: *song}, nil
}

// canReplace reports whether s descends from stored. A higher version means that the server was
// restored from a backup; s then wins unless stored was edited more recently.
func (s *Song) canReplace(stored *Song) bool {
	return s.Version == stored.Version || (s.Version > stored.Version && s.UpdatedAt.After(stored.UpdatedAt))
}

// getContent returns the song without its identity and server-owned fields.
func (s *Song) getContent() Song {
	content := *s
	content.Meta, content.Version, content.UpdatedAt = changefeed.Meta{}, 0, time.Time{}
	return content
}

func (s *Song) createCopy(now time.Time) *Song {
	title := []rune(s.Title)
	duplicate := s.getContent()
	duplicate.ID = uuid.NewString()
	duplicate.Title = string(title[:min(len(title), maxTitleLength-len(copySuffix))]) + copySuffix
	duplicate.Version = 1
	duplicate.UpdatedAt = now
	return &duplicate
}
