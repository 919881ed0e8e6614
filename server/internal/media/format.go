package media

import (
	"bufio"
	"errors"
	"io"
	"net/http"

	"github.com/gabriel-vasile/mimetype"

	"versicle/server/internal/apierror"
	"versicle/server/internal/mediaslide"
)

// Size limits of one file.
const (
	MaxImageBytes = 20 << 20
	MaxVideoBytes = 200 << 20
)

// Error codes of an upload, in addition to those of package apierror.
const (
	CodeUnsupportedMedia = "unsupported_media"
	CodeQuotaExceeded    = "quota_exceeded"
	CodeStorageFull      = "storage_full"
)

type format struct {
	contentType string
	kind        string
	maxBytes    int64
}

// formatsByDetectedType lists what browsers and TVs play. SVG is excluded because it can contain scripts.
var formatsByDetectedType = map[string]format{
	"image/jpeg":  {"image/jpeg", mediaslide.KindImage, MaxImageBytes},
	"image/png":   {"image/png", mediaslide.KindImage, MaxImageBytes},
	"image/apng":  {"image/png", mediaslide.KindImage, MaxImageBytes},
	"image/webp":  {"image/webp", mediaslide.KindImage, MaxImageBytes},
	"image/gif":   {"image/gif", mediaslide.KindImage, MaxImageBytes},
	"video/mp4":   {"video/mp4", mediaslide.KindVideo, MaxVideoBytes},
	"video/x-m4v": {"video/mp4", mediaslide.KindVideo, MaxVideoBytes},
	"video/webm":  {"video/webm", mediaslide.KindVideo, MaxVideoBytes},
}

// detectFormat identifies content by its first bytes, without consuming them.
func detectFormat(content *bufio.Reader) (format, error) {
	header, err := content.Peek(content.Size())
	if err != nil && !errors.Is(err, io.EOF) {
		return format{}, err
	}
	detectedType := mimetype.Detect(header).String()
	detectedFormat, isSupported := formatsByDetectedType[detectedType]
	if !isSupported {
		return format{}, apierror.New(http.StatusUnsupportedMediaType, CodeUnsupportedMedia,
			"file content is %s: expected JPEG, PNG, WebP, GIF, MP4 or WebM", detectedType)
	}
	return detectedFormat, nil
}
