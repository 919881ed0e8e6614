package pdftext_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"versicle/server/internal/pdftext"
	"versicle/server/internal/pdftext/pdftest"
)

func extractText(t *testing.T, pages ...string) string {
	t.Helper()
	result, err := pdftext.Extract(t.Context(), pdftest.Build(pages...))
	require.NoError(t, err)
	require.Nil(t, result.Error)
	return result.Text
}

func TestExtract_ReadsColumnsBetweenHeaderAndFooter(t *testing.T) {
	page := pdftest.DrawLines(260, 750, "Abide with Me, a hymn") +
		pdftest.DrawLines(310, 700, "Swift to its close ebbs out", "Change and decay I see") +
		pdftest.DrawLines(40, 700, "Fast falls the eventide", "The darkness deepens") +
		pdftest.DrawLines(250, 60, "CCLI Song # 43190")

	require.Equal(t, "Abide with Me, a hymn\n\n"+
		"Fast falls the eventide\nThe darkness deepens\n\n"+
		"Swift to its close ebbs out\nChange and decay I see\n\n"+
		"CCLI Song # 43190", extractText(t, page))
}

func TestExtract_SeparatesParagraphs(t *testing.T) {
	page := pdftest.DrawLines(40, 700, "One", "Two", "", "Three", "Four")

	require.Equal(t, "One\nTwo\n\nThree\nFour", extractText(t, page))
}

func TestExtract_JoinsRaisedChordExtension(t *testing.T) {
	page := pdftest.DrawLines(40, 700, "D", "Abide") + pdftest.DrawLines(49, 704, "7")

	require.Equal(t, "D7\nAbide", extractText(t, page))
}

func TestExtract_PutsMarginLabelOnItsOwnLine(t *testing.T) {
	page := pdftest.DrawLines(40, 700, "Chorus") + pdftest.DrawLines(100, 700, "Help of the helpless", "O abide with me")

	require.Equal(t, "Chorus\nHelp of the helpless\nO abide with me", extractText(t, page))
}

func TestExtract_DropsDiagramCaptionsBesideLyrics(t *testing.T) {
	page := pdftest.DrawLines(40, 700, "Help of the helpless") + pdftest.DrawLines(520, 700, "A7")

	require.Equal(t, "Help of the helpless", extractText(t, page))
}

func TestExtract_DropsRunningHeaderAndPageNumbers(t *testing.T) {
	firstPage := pdftest.DrawLines(40, 700, "Eventide", "One") + pdftest.DrawLines(300, 40, "Page 1 of 2")
	secondPage := pdftest.DrawLines(40, 700, "Eventide - 2", "Two")

	require.Equal(t, "Eventide\nOne\n\nTwo", extractText(t, firstPage, secondPage))
}

func TestExtract_NamesTheCauseOfARejection(t *testing.T) {
	for expectedCode, document := range map[string][]byte{
		pdftext.CodeNoText:    pdftest.Build("0 0 100 100 re f"),
		pdftext.CodeLocked:    pdftest.BuildLocked(),
		pdftext.CodeMalformed: []byte("%PDF-1.4 truncated"),
		pdftext.CodeTooLarge:  pdftest.Build(make([]string, pdftext.MaxPageCount+1)...),
	} {
		t.Run(expectedCode, func(t *testing.T) {
			result, err := pdftext.Extract(t.Context(), document)

			require.NoError(t, err)
			require.NotNil(t, result.Error)
			require.Equal(t, expectedCode, result.Error.Code)
		})
	}
}

func TestExtract_StopsWhenContextIsCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := pdftext.Extract(ctx, pdftest.Build(pdftest.DrawLines(40, 700, "Abide")))

	require.ErrorIs(t, err, context.Canceled)
}
