package media

import (
	"bufio"
	"context"
	"errors"
	"io"
	"net/http"
	"syscall"
	"time"

	"github.com/google/uuid"

	"versicle/server/internal/apierror"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/mediaslide"
)

// maxUploadDuration admits the largest video at about 0.25 Mbit/s.
const maxUploadDuration = 2 * time.Hour

// Upload is a file that is being received for a media slide.
type Upload struct {
	OwnerID      string
	MediaSlideID string
	// ReservedBytes is an upper bound on the size. It counts towards the quota during the upload.
	ReservedBytes int64
	Content       io.Reader
}

// SaveFile stores an upload as its slide's file, replacing any previous one, and returns the
// updated slide. After an error the slide is unchanged and nothing of the upload remains.
func (s *Store) SaveFile(ctx context.Context, upload Upload) (mediaslide.MediaSlide, error) {
	file, err := s.reserveFile(ctx, upload)
	if err != nil {
		return mediaslide.MediaSlide{}, err
	}
	defer s.releaseReservation(ctx, file.ID)

	content := bufio.NewReader(upload.Content)
	fileFormat, err := detectFormat(content)
	if err != nil {
		return mediaslide.MediaSlide{}, err
	}
	file.ContentType = fileFormat.contentType
	if file.SizeBytes, err = s.writeContent(file.ID, content, fileFormat); err != nil {
		return mediaslide.MediaSlide{}, err
	}
	return s.attachFile(ctx, upload, file, fileFormat.kind)
}

// reserveFile checks the quota under the owner's lock, so concurrent uploads cannot exceed it together.
func (s *Store) reserveFile(ctx context.Context, upload Upload) (mediaFile, error) {
	file := mediaFile{
		ID: uuid.NewString(), MediaSlideID: &upload.MediaSlideID,
		SizeBytes: upload.ReservedBytes, UploadDeadline: new(s.Clock.Now().Add(maxUploadDuration)),
	}
	err := s.Writer.Write(ctx, upload.OwnerID, func(tx *changefeed.Tx) error {
		slide, err := getSlide(tx, upload.MediaSlideID)
		if err != nil {
			return err
		}
		var usedBytes int64
		retainedFiles := queryOwnedFiles(tx.DB, upload.OwnerID).Where("id <> ?", slide.StoragePath)
		if err := retainedFiles.Select("COALESCE(SUM(size_bytes), 0)").Scan(&usedBytes).Error; err != nil {
			return err
		}
		if usedBytes+file.SizeBytes > s.QuotaBytes {
			return apierror.New(http.StatusRequestEntityTooLarge, CodeQuotaExceeded,
				"upload of %d bytes exceeds the quota: %d of %d bytes are used", file.SizeBytes, usedBytes, s.QuotaBytes)
		}
		return tx.DB.Create(&file).Error
	})
	return file, err
}

func (s *Store) writeContent(fileID string, content io.Reader, fileFormat format) (int64, error) {
	sizeBytes, err := s.Directory.WriteFile(fileID, io.LimitReader(content, fileFormat.maxBytes+1))
	if errors.Is(err, syscall.ENOSPC) {
		s.Logger.Error("media directory is full", "error", err)
		return 0, apierror.New(http.StatusInsufficientStorage, CodeStorageFull, "media storage is full")
	}
	if sizeBytes > fileFormat.maxBytes {
		return 0, apierror.LimitExceeded("%s exceeds the limit of %d bytes", fileFormat.kind, fileFormat.maxBytes)
	}
	return sizeBytes, err
}

func (s *Store) attachFile(ctx context.Context, upload Upload, file mediaFile, kind string) (mediaslide.MediaSlide, error) {
	var slide mediaslide.MediaSlide
	err := s.Writer.Write(ctx, upload.OwnerID, func(tx *changefeed.Tx) (err error) {
		if slide, err = getSlide(tx, upload.MediaSlideID); err != nil {
			return err
		}
		if err := detachFiles(tx.DB.Where("id = ?", slide.StoragePath)); err != nil {
			return err
		}
		columns := map[string]any{"content_type": file.ContentType, "size_bytes": file.SizeBytes, "upload_deadline": nil}
		if err := tx.DB.Model(&mediaFile{}).Where("id = ?", file.ID).Updates(columns).Error; err != nil {
			return err
		}
		slide.StoragePath, slide.Kind = file.ID, kind
		return tx.Save(&slide)
	})
	return slide, err
}

func getSlide(tx *changefeed.Tx, id string) (mediaslide.MediaSlide, error) {
	var slide mediaslide.MediaSlide
	if err := tx.RequireRecord(changefeed.MediaSlides, id); err != nil {
		return slide, err
	}
	err := tx.QueryOwned().Take(&slide, "id = ?", id).Error
	return slide, err
}
