package song

import (
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"versicle/server/internal/apierror"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/collection"
	"versicle/server/internal/httpapi"
)

const (
	maxTitleLength   = 200
	maxAncestorCount = 50
	// maxRecoveredVersion limits a version that this database did not issue, so later edits cannot overflow.
	maxRecoveredVersion = 1_000_000_000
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
	if song.Version > maxRecoveredVersion && (stored == nil || song.Version > stored.Version) {
		return nil, apierror.Validation("version", "version is %d: maximum is %d", song.Version, maxRecoveredVersion)
	}
	switch {
	case stored == nil:
		return insertSong(tx, song)
	case song.Version == stored.Version:
		return saveNextVersion(tx, song, stored.listVersionTimes())
	case song.isNewerThan(stored):
		return saveNextVersion(tx, song, song.listVersionTimes())
	case song.hasSameContent(stored):
		return &WriteResult{Song: *stored}, nil
	default:
		conflictCopy, err := saveConflictCopy(tx, song)
		return &WriteResult{Song: *stored, ConflictCopy: conflictCopy}, err
	}
}

// insertSong creates a song or restores a deleted one. Each edit used a sequence number, so continuing
// from the tombstone's never repeats a version on which another device's edit could be based.
func insertSong(tx *changefeed.Tx, song *Song) (*WriteResult, error) {
	tombstone, err := tx.FindTombstone(changefeed.Songs, song.ID)
	if err != nil {
		return nil, err
	}
	ancestorTimes := song.listVersionTimes()
	if tombstone != nil {
		song.Version = max(song.Version, tombstone.Sequence)
	}
	return saveNextVersion(tx, song, ancestorTimes)
}

func saveNextVersion(tx *changefeed.Tx, song *Song, ancestorTimes []time.Time) (*WriteResult, error) {
	song.Version++
	song.UpdatedAt, song.AncestorTimes = tx.Now, ancestorTimes
	if err := tx.Save(song); err != nil {
		return nil, err
	}
	return &WriteResult{Song: *song}, nil
}

// saveConflictCopy reuses an identical copy, because after a restore several devices upload the same edit.
func saveConflictCopy(tx *changefeed.Tx, song *Song) (*Song, error) {
	conflictCopy := song.createCopy(tx.Now)
	var candidates []*Song
	if err := tx.QueryOwned().Where("title = ?", conflictCopy.Title).Find(&candidates).Error; err != nil {
		return nil, err
	}
	if index := slices.IndexFunc(candidates, conflictCopy.hasSameContent); index >= 0 {
		return candidates[index], nil
	}
	return conflictCopy, tx.Save(conflictCopy)
}

// isNewerThan reports whether stored was restored from a backup that lacks s, and not edited since.
func (s *Song) isNewerThan(stored *Song) bool {
	return s.Version > stored.Version && s.UpdatedAt.After(stored.UpdatedAt)
}

// listVersionTimes returns the AncestorTimes of a version that is based on s.
func (s *Song) listVersionTimes() []time.Time {
	if s.Version == 0 {
		return nil
	}
	times := slices.Concat(s.AncestorTimes, []time.Time{s.UpdatedAt.UTC()})
	return times[max(0, len(times)-maxAncestorCount):]
}

func (s *Song) hasSameContent(other *Song) bool {
	return reflect.DeepEqual(s.getContent(), other.getContent())
}

// getContent returns the song without its identity and server-owned fields.
func (s *Song) getContent() Song {
	content := *s
	content.Meta, content.Version, content.UpdatedAt, content.AncestorTimes = changefeed.Meta{}, 0, time.Time{}, nil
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
