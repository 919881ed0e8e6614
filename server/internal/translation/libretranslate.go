package translation

import (
	"bytes"
	"context"
	"encoding/json"
	"net/url"
)

// libreTranslateClient calls any server that speaks the LibreTranslate protocol.
type libreTranslateClient struct {
	baseURL *url.URL
	apiKey  string
}

func (c libreTranslateClient) ListPairs(ctx context.Context) ([]Pair, error) {
	type listedLanguage struct {
		Code    string
		Targets []string
	}
	languages, err := callEngine[[]listedLanguage](ctx, c.baseURL.JoinPath("languages"), "", nil)
	var pairs []Pair
	for _, source := range languages {
		for _, target := range source.Targets {
			if target != source.Code {
				pairs = append(pairs, Pair{Source: source.Code, Target: target})
			}
		}
	}
	return pairs, err
}

func (c libreTranslateClient) TranslateLine(ctx context.Context, pair Pair, line string) (string, error) {
	fields := map[string]string{"q": line, "source": pair.Source, "target": pair.Target, "format": "text"}
	if c.apiKey != "" {
		fields["api_key"] = c.apiKey
	}
	body, err := json.Marshal(fields)
	if err != nil {
		return "", err
	}
	response, err := callEngine[struct{ TranslatedText string }](
		ctx, c.baseURL.JoinPath("translate"), "application/json", bytes.NewReader(body))
	return response.TranslatedText, err
}
