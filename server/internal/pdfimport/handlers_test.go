package pdfimport_test

import (
	"bytes"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/pdfimport"
	"versicle/server/internal/pdftext"
	"versicle/server/internal/pdftext/pdftest"
)

var chart = pdftest.Build(pdftest.DrawLines(40, 700, "Abide with me"))

func postPDF(client *apptest.Client, body io.Reader) apptest.Response {
	return client.WithHeader("Content-Type", "application/pdf").Post("/import/pdf", body)
}

func TestImportPDF_ReturnsTheText(t *testing.T) {
	response := postPDF(apptest.Start(t).CreateGuest(), bytes.NewReader(chart))

	require.Equal(t, "Abide with me", apptest.Decode[pdfimport.ExtractedText](response).Text)
}

func TestImportPDF_ReportsALockedDocument(t *testing.T) {
	t.Parallel()
	response := postPDF(apptest.Start(t).CreateGuest(), bytes.NewReader(pdftest.BuildLocked()))

	response.RequireError(http.StatusUnprocessableEntity, pdftext.CodeLocked)
}

func TestImportPDF_RejectsAnOversizedBodyOfUnknownLength(t *testing.T) {
	t.Parallel()
	chunkedBody := io.MultiReader(bytes.NewReader(make([]byte, pdftext.MaxSizeBytes+1)))

	response := postPDF(apptest.Start(t).CreateGuest(), chunkedBody)

	response.RequireError(http.StatusRequestEntityTooLarge, pdftext.CodeTooLarge)
}

func TestImportPDF_IsUnavailableWithoutRedis(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, apptest.WithEnv("REDIS_URL", "unix://"+t.TempDir()+"/missing.sock"))

	response := postPDF(server.CreateGuest(), bytes.NewReader(chart))

	response.RequireError(http.StatusServiceUnavailable, apierror.CodeUnavailable)
}
