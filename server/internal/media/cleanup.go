package media

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"versicle/server/internal/changefeed"
)

const cleanupTimeout = 30 * time.Second

// ObserveDeletions is a change feed observer that removes the files of deleted slides and accounts.
func (s *Store) ObserveDeletions(ctx context.Context, tx *changefeed.Tx) error {
	if tx.IsOwnerDeleted || len(tx.ListDeletedIDs(changefeed.MediaSlides)) > 0 {
		tx.AfterCommit(func() { s.runCleanup(ctx, s.DeleteOrphanedFiles) })
	}
	return nil
}

// DeleteOrphanedFiles removes files that have no slide, and uploads that a stopped instance abandoned.
func (s *Store) DeleteOrphanedFiles(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var fileIDs []string
	err := db.Model(&mediaFile{}).
		Where("(media_slide_id IS NULL AND upload_deadline IS NULL) OR upload_deadline < ?", s.Clock.Now()).
		Pluck("id", &fileIDs).Error
	for _, fileID := range fileIDs {
		err = errors.Join(err, s.deleteFile(db, fileID))
	}
	return err
}

func (s *Store) deleteFile(db *gorm.DB, fileID string) error {
	if err := s.Directory.RemoveFile(fileID); err != nil {
		return err
	}
	return db.Delete(&mediaFile{}, "id = ?", fileID).Error
}

// releaseReservation removes an upload's file if it is incomplete, or else the file that it replaced.
func (s *Store) releaseReservation(ctx context.Context, fileID string) {
	s.runCleanup(ctx, func(ctx context.Context) error {
		if err := detachFiles(s.DB.WithContext(ctx).Where("id = ? AND upload_deadline IS NOT NULL", fileID)); err != nil {
			return err
		}
		return s.DeleteOrphanedFiles(ctx)
	})
}

// detachFiles marks the files of query for DeleteOrphanedFiles.
func detachFiles(query *gorm.DB) error {
	return query.Model(&mediaFile{}).Updates(map[string]any{"media_slide_id": nil, "upload_deadline": nil}).Error
}

// runCleanup outlives a cancelled request. A failure is only logged, because the hourly job retries.
func (s *Store) runCleanup(ctx context.Context, cleanUp func(ctx context.Context) error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancel()
	if err := cleanUp(ctx); err != nil {
		s.Logger.Error("delete orphaned media files", "error", err)
	}
}
