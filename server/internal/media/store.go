// Package media stores and serves the files of image and video slides.
package media

import (
	"context"
	"log/slog"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/database"
)

// Config holds the package's settings.
type Config struct {
	Directory  string `env:"MEDIA_DIRECTORY" envDefault:"media"`
	QuotaBytes int64  `env:"MEDIA_QUOTA_BYTES" envDefault:"5368709120"`
}

// Store keeps the media directory and the media_files table consistent. A file's row is inserted
// before its first byte is written and deleted after the file is removed.
type Store struct {
	DB        *gorm.DB
	Writer    *changefeed.Writer
	Clock     clockwork.Clock
	Logger    *slog.Logger
	Directory Directory
	// QuotaBytes limits the total size of one owner's files.
	QuotaBytes int64
}

// mediaFile describes a file. It belongs to its slide's owner, so it follows the slide in a guest merge.
type mediaFile struct {
	// ID is both the file's name and the slide's storagePath.
	ID           string
	MediaSlideID *string
	ContentType  string
	// SizeBytes is the reserved size while the file is uploading.
	SizeBytes int64
	// UploadDeadline is nil once the file is complete.
	UploadDeadline *time.Time
}

func queryOwnedFiles(db *gorm.DB, ownerID string) *gorm.DB {
	return db.Model(&mediaFile{}).Where("media_slide_id IN (SELECT id FROM media_slides WHERE owner_id = ?)", ownerID)
}

// getAttachedFile returns the file of query that has the given id, if it is complete and has a slide.
func getAttachedFile(ctx context.Context, query *gorm.DB, id string) (mediaFile, error) {
	file, err := database.FindOne[mediaFile](query.WithContext(ctx).Where("id = ? AND media_slide_id IS NOT NULL AND upload_deadline IS NULL", id))
	if err != nil {
		return mediaFile{}, err
	}
	if file == nil {
		return mediaFile{}, apierror.NotFound("media file", id)
	}
	return *file, nil
}
