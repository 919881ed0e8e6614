package media

import (
	"io"
	"mime/multipart"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
)

const (
	fileFieldName = "file"
	// maxRequestBytes allows for the multipart framing around the largest file.
	maxRequestBytes = MaxVideoBytes + 16<<10
	readIdleTimeout = time.Minute
)

func (h handlers) uploadFile(c fiber.Ctx) error {
	requestBytes := int64(c.Request().Header.ContentLength())
	if requestBytes > maxRequestBytes {
		return apierror.LimitExceeded("Content-Length %d exceeds the limit of %d bytes", requestBytes, maxRequestBytes)
	}
	if isChunked := requestBytes < 0; isChunked {
		requestBytes = maxRequestBytes
	}
	content, err := openFilePart(c)
	if err != nil {
		return err
	}
	slide, err := h.store.SaveFile(c.Context(), Upload{
		OwnerID: auth.GetPrincipal(c.Context()).OwnerID, MediaSlideID: c.Query("mediaSlideId"),
		ReservedBytes: requestBytes, Content: content,
	})
	if err != nil {
		return err
	}
	return c.JSON(slide)
}

// openFilePart streams the only part of the request's multipart body.
func openFilePart(c fiber.Ctx) (io.Reader, error) {
	if !c.Request().IsBodyStream() {
		return nil, newMalformedBodyError()
	}
	body := idleTimeoutReader{
		reader:     io.LimitReader(c.Request().BodyStream(), maxRequestBytes),
		connection: c.RequestCtx().Conn(),
		deadline:   time.Now().Add(maxUploadDuration),
	}
	form := multipart.NewReader(body, string(c.Request().Header.MultipartFormBoundary()))
	part, err := form.NextRawPart()
	if err != nil || part.FormName() != fileFieldName {
		return nil, newMalformedBodyError()
	}
	return &lastPartReader{part: part, form: form}, nil
}

func newMalformedBodyError() error {
	return apierror.Validation(fileFieldName, "body must be complete multipart/form-data with one part named %q", fileFieldName)
}

// lastPartReader returns io.EOF only after the closing boundary, so a truncated body is an error.
type lastPartReader struct {
	part       *multipart.Part
	form       *multipart.Reader
	isComplete bool
}

func (r *lastPartReader) Read(buffer []byte) (int, error) {
	if r.isComplete {
		return 0, io.EOF
	}
	byteCount, err := r.part.Read(buffer)
	if err == nil || byteCount > 0 {
		return byteCount, nil
	}
	// multipart wraps io.EOF for a truncated body and returns it bare for a complete one.
	if _, err := r.form.NextRawPart(); err != io.EOF {
		return 0, newMalformedBodyError()
	}
	r.isComplete = true
	return 0, io.EOF
}

// idleTimeoutReader replaces the server's request timeout with one that is extended while data arrives.
type idleTimeoutReader struct {
	reader     io.Reader
	connection net.Conn
	deadline   time.Time
}

func (r idleTimeoutReader) Read(buffer []byte) (int, error) {
	timeout := min(readIdleTimeout, time.Until(r.deadline))
	if err := r.connection.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return 0, err
	}
	return r.reader.Read(buffer)
}
