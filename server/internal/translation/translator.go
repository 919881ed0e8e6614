package translation

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const (
	engineTimeout    = 10 * time.Second
	maxResponseBytes = 1 << 20
)

// Config selects the engine. Without one, only a church's own translation is served.
type Config struct {
	Engine string `env:"TRANSLATION_ENGINE"`
	URL    string `env:"TRANSLATION_URL"`
	APIKey string `env:"TRANSLATION_API_KEY"`
}

// Pair is a direction of translation, as BCP 47 tags.
type Pair struct {
	Source string `json:"source" minLength:"1" maxLength:"35"`
	Target string `json:"target" minLength:"1" maxLength:"35"`
}

// SchemaName is the type's name in the OpenAPI file.
func (Pair) SchemaName() string { return "LanguagePair" }

// newPair drops the region of source, because an engine reads "en-GB" as "en".
func newPair(source, target string) Pair {
	primarySubtag, _, _ := strings.Cut(strings.ToLower(source), "-")
	return Pair{Source: primarySubtag, Target: target}
}

// Translator is a machine translation engine.
type Translator interface {
	ListPairs(ctx context.Context) ([]Pair, error)
	// TranslateLine takes one line, because engines move words across line breaks.
	TranslateLine(ctx context.Context, pair Pair, line string) (string, error)
}

// NewTranslator returns the configured engine's client, or nil if no engine is configured.
func NewTranslator(config Config) (Translator, error) {
	if config.Engine == "" && config.URL == "" {
		return nil, nil
	}
	baseURL, err := url.Parse(config.URL)
	if err != nil || baseURL.Host == "" {
		return nil, errors.New("TRANSLATION_URL is malformed: expected http://host:port")
	}
	switch config.Engine {
	case "apertium":
		return apertiumClient{baseURL: baseURL}, nil
	case "libretranslate":
		return libreTranslateClient{baseURL: baseURL, apiKey: config.APIKey}, nil
	default:
		return nil, fmt.Errorf("TRANSLATION_ENGINE is %q: expected apertium or libretranslate", config.Engine)
	}
}

// callEngine sends a POST request, or a GET request if body is nil, and decodes its JSON response.
func callEngine[T any](ctx context.Context, endpoint *url.URL, contentType string, body io.Reader) (result T, err error) {
	ctx, cancel := context.WithTimeout(ctx, engineTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, endpoint.String(), body)
	if err != nil {
		return result, err
	}
	if body != nil {
		request.Method = http.MethodPost
		request.Header.Set("Content-Type", contentType)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return result, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return result, fmt.Errorf("%s returned status %d", endpoint.Path, response.StatusCode)
	}
	err = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result)
	return result, err
}
