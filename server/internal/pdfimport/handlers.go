package pdfimport

import (
	"io"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/semaphore"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/pdftext"
	"versicle/server/internal/ratelimit"
)

const (
	documentsPerOwnerPerHour = 1000
	// Each pending request holds its document in this process and in Redis.
	maxPendingRequestCount = 8
)

// ExtractedText is the response of POST /import/pdf.
type ExtractedText struct {
	Text string `json:"text" doc:"Lines in reading order, with a blank line between paragraphs."`
}

type handlers struct {
	extractor       *Extractor
	ownerLimiter    *ratelimit.Limiter
	pendingRequests *semaphore.Weighted
}

// Register adds the PDF import operation.
func Register(api *httpapi.API, extractor *Extractor, clock clockwork.Clock) {
	h := handlers{
		extractor:       extractor,
		ownerLimiter:    ratelimit.New(clock, documentsPerOwnerPerHour, time.Hour),
		pendingRequests: semaphore.NewWeighted(maxPendingRequestCount),
	}
	api.RegisterStream(httpapi.Operation{
		ID: "importPdf", Method: http.MethodPost, Path: "/import/pdf",
		Summary: "Extract the text of a PDF chord chart", Access: httpapi.AccessVolunteer,
	}, huma.Operation{
		Description: "A rejected document has the code malformed_file, pdf_locked, pdf_no_text or pdf_too_large.",
		RequestBody: &huma.RequestBody{Required: true, Content: map[string]*huma.MediaType{
			"application/pdf": {Schema: &huma.Schema{Type: huma.TypeString, Format: "binary"}},
		}},
		Responses: map[string]*huma.Response{"200": httpapi.DescribeJSONResponse[ExtractedText](api, "The document's text")},
	}, h.importPDF)
}

func (h handlers) importPDF(c fiber.Ctx) error {
	// A refusal leaves the body unread, so the connection cannot carry another request.
	c.Response().SetConnectionClose()
	if err := h.ownerLimiter.Consume(auth.GetPrincipal(c.Context()).OwnerID); err != nil {
		return err
	}
	if !h.pendingRequests.TryAcquire(1) {
		return errUnavailable
	}
	defer h.pendingRequests.Release(1)

	document, err := readDocument(c)
	if err != nil {
		return err
	}
	result, err := h.extractor.extractText(c.Context(), document)
	if err != nil {
		return err
	}
	if result.Error != nil {
		return apierror.New(http.StatusUnprocessableEntity, result.Error.Code, "%s", result.Error.Message)
	}
	return c.JSON(ExtractedText{Text: result.Text})
}

func readDocument(c fiber.Ctx) ([]byte, error) {
	errTooLarge := apierror.New(http.StatusRequestEntityTooLarge, pdftext.CodeTooLarge, "body exceeds %d bytes", pdftext.MaxSizeBytes)
	if c.Request().Header.ContentLength() > pdftext.MaxSizeBytes {
		return nil, errTooLarge
	}
	if !c.Request().IsBodyStream() {
		return nil, apierror.Validation("", "request body is empty")
	}
	document, err := io.ReadAll(io.LimitReader(c.Request().BodyStream(), pdftext.MaxSizeBytes+1))
	if err != nil {
		return nil, apierror.Validation("", "request body is incomplete")
	}
	if len(document) > pdftext.MaxSizeBytes {
		return nil, errTooLarge
	}
	return document, nil
}
