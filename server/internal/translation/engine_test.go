package translation_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"versicle/server/internal/apptest"
	"versicle/server/internal/livetest"
	"versicle/server/internal/translation"
)

const apiKey = "test-key"

// fakeEngine speaks the LibreTranslate protocol. Its "Spanish" is the line in upper case.
type fakeEngine struct {
	url       string
	callCount atomic.Int32
	isFailing atomic.Bool
	// responseLock delays every translation while a test holds it.
	responseLock sync.Mutex
}

func startFakeEngine(t *testing.T) *fakeEngine {
	t.Helper()
	engine := &fakeEngine{}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /languages", func(w http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(w, `[{"code":"en","name":"English","targets":["en","es"]}]`)
	})
	mux.HandleFunc("POST /translate", func(w http.ResponseWriter, r *http.Request) {
		engine.callCount.Add(1)
		engine.responseLock.Lock()
		defer engine.responseLock.Unlock()
		var fields map[string]string
		if json.NewDecoder(r.Body).Decode(&fields) != nil || fields["api_key"] != apiKey || engine.isFailing.Load() {
			http.Error(w, `{"error":"refused"}`, http.StatusInternalServerError)
			return
		}
		_ = json.NewEncoder(w).Encode(map[string]string{"translatedText": strings.ToUpper(fields["q"])})
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	engine.url = server.URL
	return engine
}

func waitForPairs(t *testing.T, room *livetest.Room) {
	t.Helper()
	livetest.WaitUntil(t, "the engine's pairs are loaded", func() bool {
		return len(apptest.Decode[translation.EngineStatus](room.Owner.Get("/translation/engine")).Pairs) > 0
	})
}

// startTranslatedRoom returns a room with translation on, once its server knows the engine's pairs.
func startTranslatedRoom(t *testing.T) (*livetest.Room, *fakeEngine) {
	t.Helper()
	engine := startFakeEngine(t)
	room := livetest.StartRoom(t, apptest.WithEnv("TRANSLATION_ENGINE", "libretranslate"),
		apptest.WithEnv("TRANSLATION_URL", engine.url), apptest.WithEnv("TRANSLATION_API_KEY", apiKey))
	waitForPairs(t, room)
	enableTranslation(room)
	return room, engine
}

func newApertiumClient(t *testing.T, respond func(*http.Request) string) translation.Translator {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		_, _ = io.WriteString(w, `{"responseData":`+respond(r)+`}`)
	}))
	t.Cleanup(server.Close)
	client, err := translation.NewTranslator(translation.Config{Engine: "apertium", URL: server.URL})
	require.NoError(t, err)
	return client
}

func TestApertium_ListsPairsAsTagsWithoutVariants(t *testing.T) {
	client := newApertiumClient(t, func(*http.Request) string {
		return `[{"sourceLanguage":"eng","targetLanguage":"spa"},{"sourceLanguage":"spa","targetLanguage":"eng_US"}]`
	})

	pairs, err := client.ListPairs(t.Context())

	require.NoError(t, err)
	require.Equal(t, []translation.Pair{englishToSpanish}, pairs)
}

func TestApertium_RemovesMarksAndStraySpaces(t *testing.T) {
	client := newApertiumClient(t, func(*http.Request) string { return `{"translatedText":"#Santo , *hosanna"}` })

	text, err := client.TranslateLine(t.Context(), englishToSpanish, "Holy, hosanna")

	require.NoError(t, err)
	require.Equal(t, "Santo, hosanna", text)
}

func TestNewTranslator_RejectsAnUnknownEngine(t *testing.T) {
	_, err := translation.NewTranslator(translation.Config{Engine: "other", URL: "http://engine.invalid"})

	require.ErrorContains(t, err, "expected apertium or libretranslate")
}
