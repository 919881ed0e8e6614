package translation

import (
	"context"
	"net/url"
	"regexp"
	"strings"

	"golang.org/x/text/language"
)

// Debian's Serbo-Croatian pair produces unreadable text.
const serboCroatianCode = "hbs"

// Apertium marks words that it could not analyse, transfer or generate, and leaves spaces before punctuation.
var apertiumArtifactPattern = regexp.MustCompile(`[*#@]|\s+([,.;:!?])`)

// apertiumClient calls Apertium APY, which names languages by their ISO 639-3 codes.
type apertiumClient struct {
	baseURL *url.URL
}

type apertiumResponse[T any] struct {
	Data T `json:"responseData"`
}

func (c apertiumClient) ListPairs(ctx context.Context) ([]Pair, error) {
	type listedPair struct{ SourceLanguage, TargetLanguage string }
	response, err := callEngine[apertiumResponse[[]listedPair]](ctx, c.baseURL.JoinPath("listPairs"), "", nil)
	var pairs []Pair
	for _, listed := range response.Data {
		// A variant such as eng_US does not parse. It duplicates its base language.
		source, sourceErr := language.ParseBase(listed.SourceLanguage)
		target, targetErr := language.ParseBase(listed.TargetLanguage)
		if sourceErr == nil && targetErr == nil && listed.TargetLanguage != serboCroatianCode {
			pairs = append(pairs, Pair{Source: source.String(), Target: target.String()})
		}
	}
	return pairs, err
}

func (c apertiumClient) TranslateLine(ctx context.Context, pair Pair, line string) (string, error) {
	form := url.Values{
		"langpair":    {formatApertiumCode(pair.Source) + "|" + formatApertiumCode(pair.Target)},
		"q":           {line},
		"format":      {"txt"},
		"markUnknown": {"no"},
	}
	response, err := callEngine[apertiumResponse[struct{ TranslatedText string }]](
		ctx, c.baseURL.JoinPath("translate"), "application/x-www-form-urlencoded", strings.NewReader(form.Encode()))
	return apertiumArtifactPattern.ReplaceAllString(response.Data.TranslatedText, "$1"), err
}

func formatApertiumCode(tag string) string {
	base, _ := language.Raw.Make(tag).Base()
	return base.ISO3()
}
