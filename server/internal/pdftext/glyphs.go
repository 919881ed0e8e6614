package pdftext

import (
	"errors"
	"math"
	"unicode"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
	"golang.org/x/text/unicode/norm"
)

// PDFium reports a hyphen at the end of a line as this control character.
const lineEndHyphen = '\x02'

var errTooManyCharacters = errors.New("too many characters")

type glyphReader struct {
	instance       pdfium.Pdfium
	characterCount int
}

// readPage returns one span per horizontal character, in content order.
func (r *glyphReader) readPage(page requests.Page) ([]span, error) {
	loaded, err := r.instance.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: page})
	if err != nil {
		return nil, err
	}
	characters, err := r.instance.FPDFText_CountChars(&requests.FPDFText_CountChars{TextPage: loaded.TextPage})
	if err != nil {
		return nil, err
	}
	if r.characterCount += characters.Count; r.characterCount > maxCharacterCount {
		return nil, errTooManyCharacters
	}

	var glyphs []span
	for index := range characters.Count {
		glyph, err := r.readGlyph(loaded.TextPage, index)
		if err != nil {
			return nil, err
		}
		if glyph.text != "" {
			glyphs = append(glyphs, glyph)
		}
	}
	_, err = r.instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: loaded.TextPage})
	return glyphs, err
}

// readGlyph returns an empty span for rotated text, such as a watermark, and for whitespace that
// PDFium generates: it also puts spaces inside letter-spaced words.
func (r *glyphReader) readGlyph(page references.FPDF_TEXTPAGE, index int) (span, error) {
	generated, generatedErr := r.instance.FPDFText_IsGenerated(&requests.FPDFText_IsGenerated{TextPage: page, Index: index})
	character, characterErr := r.instance.FPDFText_GetUnicode(&requests.FPDFText_GetUnicode{TextPage: page, Index: index})
	origin, originErr := r.instance.FPDFText_GetCharOrigin(&requests.FPDFText_GetCharOrigin{TextPage: page, Index: index})
	box, boxErr := r.instance.FPDFText_GetLooseCharBox(&requests.FPDFText_GetLooseCharBox{TextPage: page, Index: index})
	font, fontErr := r.instance.FPDFText_GetFontSize(&requests.FPDFText_GetFontSize{TextPage: page, Index: index})
	transform, transformErr := r.instance.FPDFText_GetMatrix(&requests.FPDFText_GetMatrix{TextPage: page, Index: index})
	if err := errors.Join(generatedErr, characterErr, originErr, boxErr, fontErr, transformErr); err != nil {
		return span{}, err
	}

	isRotated := math.Abs(float64(transform.Matrix.B)) > 0.1*math.Abs(float64(transform.Matrix.A))
	if generated.IsGenerated || isRotated {
		return span{}, nil
	}
	return span{
		text:     formatCharacter(rune(min(character.Unicode, unicode.MaxRune))),
		left:     float64(box.Rect.Left),
		right:    float64(box.Rect.Right),
		baseline: -origin.Y,
		fontSize: math.Abs(font.FontSize * float64(transform.Matrix.D)),
	}, nil
}

func formatCharacter(character rune) string {
	switch {
	case character == lineEndHyphen:
		return "-"
	case unicode.IsSpace(character):
		return " "
	case character >= 'ﬀ' && character <= 'ﬆ':
		return norm.NFKC.String(string(character))
	case !unicode.IsGraphic(character):
		return ""
	}
	return string(character)
}
