// Package pdftest builds small PDF documents for tests.
package pdftest

import (
	"fmt"
	"strings"
)

// DrawLines returns the content that draws lines in 12-point Helvetica, 14 points apart, from x and y.
func DrawLines(x, y int, lines ...string) string {
	return fmt.Sprintf("BT /F1 12 Tf 14 TL %d %d Td (%s) Tj ET\n", x, y, strings.Join(lines, ") Tj T* ("))
}

// Build returns a document with one US Letter page per content stream.
func Build(pages ...string) []byte {
	return buildDocument(pages, "")
}

// BuildLocked returns a document that the empty password does not open.
func BuildLocked() []byte {
	hash := strings.Repeat("ab", 32)
	return buildDocument([]string{""}, fmt.Sprintf("/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <%s> /U <%s> >>", hash, hash))
}

// buildDocument omits the cross-reference table, which readers rebuild.
func buildDocument(pages []string, trailerEntries string) []byte {
	document := []byte("%PDF-1.4\n1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj\n")
	references := make([]string, len(pages))
	for index, content := range pages {
		pageID := 3 + 2*index
		references[index] = fmt.Sprintf("%d 0 R", pageID)
		document = fmt.Appendf(document, "%d 0 obj << /Type /Page /Parent 2 0 R /Contents %d 0 R >> endobj\n", pageID, pageID+1)
		document = fmt.Appendf(document, "%d 0 obj << /Length %d >> stream\n%s\nendstream endobj\n", pageID+1, len(content), content)
	}
	document = fmt.Appendf(document, "2 0 obj << /Type /Pages /Count %d /Kids [%s] /MediaBox [0 0 612 792] "+
		"/Resources << /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >> endobj\n",
		len(pages), strings.Join(references, " "))
	return fmt.Appendf(document, "trailer << /Root 1 0 R %s >>\n%%%%EOF\n", trailerEntries)
}
