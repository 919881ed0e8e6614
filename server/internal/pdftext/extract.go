// Package pdftext extracts the text of a PDF chord chart in reading order.
package pdftext

import (
	"context"
	"errors"
	"fmt"

	"github.com/klippa-app/go-pdfium"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/requests"
)

// Limits on one document.
const (
	MaxSizeBytes      = 20 << 20
	MaxPageCount      = 50
	maxCharacterCount = 200_000
)

// Codes of a DocumentError. The API returns them as its error codes.
const (
	CodeMalformed = "malformed_file"
	CodeLocked    = "pdf_locked"
	CodeNoText    = "pdf_no_text"
	CodeTooLarge  = "pdf_too_large"
)

// DocumentError is a failure that the document causes, so a retry cannot succeed.
type DocumentError struct {
	Code    string `json:"code"`
	Message string `json:"message"`
}

func (e *DocumentError) Error() string { return e.Message }

func newDocumentError(code, format string, arguments ...any) *DocumentError {
	return &DocumentError{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// Result holds a document's text, or the reason why it has none.
type Result struct {
	Text  string         `json:"text"`
	Error *DocumentError `json:"error"`
}

// Extract reads document, which is untrusted. It stops when ctx is done.
// The returned error is a failure of the extractor, not of the document.
func Extract(ctx context.Context, document []byte) (Result, error) {
	var text string
	err := runPDFium(ctx, func(instance pdfium.Pdfium) error {
		pages, err := readPages(instance, document)
		text = formatPages(pages)
		return err
	})

	var documentError *DocumentError
	switch {
	case ctx.Err() != nil:
		return Result{}, ctx.Err()
	case errors.As(err, &documentError):
		return Result{Error: documentError}, nil
	case err != nil:
		return Result{}, err
	case text == "":
		return Result{Error: newDocumentError(CodeNoText, "document has no text layer")}, nil
	}
	return Result{Text: text}, nil
}

func readPages(instance pdfium.Pdfium, document []byte) ([][]span, error) {
	opened, err := instance.OpenDocument(&requests.OpenDocument{File: &document})
	if errors.Is(err, pdfiumerrors.ErrPassword) || errors.Is(err, pdfiumerrors.ErrSecurity) {
		return nil, newDocumentError(CodeLocked, "document requires a password")
	}
	if err != nil {
		return nil, newDocumentError(CodeMalformed, "document is not a valid PDF")
	}
	count, err := instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: opened.Document})
	if err != nil {
		return nil, fmt.Errorf("count pages: %w", err)
	}
	if count.PageCount > MaxPageCount {
		return nil, newDocumentError(CodeTooLarge, "page count %d exceeds %d", count.PageCount, MaxPageCount)
	}

	reader := glyphReader{instance: instance}
	pages := make([][]span, count.PageCount)
	for pageIndex := range pages {
		page := requests.Page{ByIndex: &requests.PageByIndex{Document: opened.Document, Index: pageIndex}}
		glyphs, err := reader.readPage(page)
		if errors.Is(err, errTooManyCharacters) {
			return nil, newDocumentError(CodeTooLarge, "character count exceeds %d", maxCharacterCount)
		}
		if err != nil {
			return nil, newDocumentError(CodeMalformed, "page %d is invalid", pageIndex+1)
		}
		pages[pageIndex] = buildSpans(glyphs)
	}
	return pages, nil
}
