package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"

	"github.com/gofiber/fiber/v3"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/httpapi"
)

// A replacement gets a new id, so a file's content never changes.
const cacheControl = "private, max-age=31536000, immutable, no-transform"

// Link is a URL for image and video views, which cannot send a session token.
type Link struct {
	URL string `json:"url" doc:"Signed and root-relative. It is valid until the file is deleted."`
}

// SchemaName is the type's name in the OpenAPI file.
func (*Link) SchemaName() string { return "MediaLink" }

func (h handlers) getLink(ctx context.Context, input *httpapi.IDParam) (*httpapi.Response[Link], error) {
	file, err := getAttachedFile(ctx, queryOwnedFiles(h.store.DB, auth.GetPrincipal(ctx).OwnerID), input.ID)
	return httpapi.Respond(Link{URL: h.signer.SignURL(file.ID)}, err)
}

func (h handlers) downloadFile(c fiber.Ctx) error {
	file, err := h.getAuthorizedFile(c)
	if err != nil {
		return err
	}
	offset, length, err := negotiateRange(c, file.SizeBytes)
	if err != nil {
		return err
	}
	// SendFile is not used: it caches open descriptors, which keep a deleted file's space allocated.
	content, err := h.store.Directory.OpenFile(file.ID)
	if errors.Is(err, fs.ErrNotExist) {
		return apierror.NotFound("media file", file.ID)
	}
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, file.ContentType)
	c.Set(fiber.HeaderCacheControl, cacheControl)
	c.Set(fiber.HeaderAcceptRanges, "bytes")
	// The server closes the stream after sending it.
	return c.SendStream(struct {
		io.Reader
		io.Closer
	}{io.NewSectionReader(content, offset, length), content}, int(length))
}

func (h handlers) getAuthorizedFile(c fiber.Ctx) (mediaFile, error) {
	ctx, fileID := c.Context(), c.Params("id")
	if h.signer.VerifySignature(fileID, c.Query("signature")) {
		return getAttachedFile(ctx, h.store.DB, fileID)
	}
	principal, err := h.sessions.Authenticate(ctx, httpapi.GetBearerToken(ctx))
	if err != nil {
		return mediaFile{}, err
	}
	return getAttachedFile(ctx, queryOwnedFiles(h.store.DB, principal.OwnerID), fileID)
}

// negotiateRange sets the status and Content-Range, and returns the bytes to send. A Range header
// that is malformed or has several ranges selects the whole file, as RFC 9110 permits.
func negotiateRange(c fiber.Ctx, sizeBytes int64) (offset, length int64, err error) {
	header, err := c.Range(sizeBytes)
	if errors.Is(err, fiber.ErrRequestedRangeNotSatisfiable) || errors.Is(err, fiber.ErrRangeTooLarge) {
		return 0, 0, err
	}
	if hasOneRange := err == nil && len(header.Ranges) == 1; !hasOneRange {
		return 0, sizeBytes, nil
	}
	byteRange := header.Ranges[0]
	c.Status(http.StatusPartialContent)
	c.Set(fiber.HeaderContentRange, fmt.Sprintf("bytes %d-%d/%d", byteRange.Start, byteRange.End, sizeBytes))
	return byteRange.Start, byteRange.End - byteRange.Start + 1, nil
}
