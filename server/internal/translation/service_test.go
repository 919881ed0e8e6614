package translation_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/song"
	"versicle/server/internal/translation"
)

var (
	englishToSpanish = translation.Pair{Source: "en", Target: "es"}
	originalLine     = live.TranslatedLine{Text: "Holy", Origin: "original"}
	machineLine      = live.TranslatedLine{Text: "HOLY", Origin: "machine"}
	churchLine       = live.TranslatedLine{Text: "Poderoso", Origin: "church"}
)

func enableTranslation(room *livetest.Room) {
	room.Operator.ApplyCommand(live.Command{TranslationOn: new(true)})
}

func newPartlyTranslatedSong(language string) *song.Song {
	record := apptest.NewSong("Nicaea", "Holy\nMighty")
	record.Translations = []song.Translation{{Language: language, Lines: []song.TranslationLine{{Source: "Mighty", Text: "Poderoso"}}}}
	return record
}

func waitForLines(reader *livetest.Socket, expected ...live.TranslatedLine) {
	reader.WaitForUpdate(func(update live.Update) bool {
		return update.Translation != nil && slices.Equal(update.Translation.Lines, expected)
	})
}

func requestDraft(room *livetest.Room) apptest.Response {
	return room.Owner.Post("/translation/drafts", translation.DraftRequest{Pair: englishToSpanish, Lines: []string{"Holy"}})
}

func TestSlide_PrefersTheChurchsTranslationToTheMachines(t *testing.T) {
	t.Parallel()
	room, _ := startTranslatedRoom(t)

	room.ShowSlide(room.AddSong(newPartlyTranslatedSong("es")), 0)

	waitForLines(room.ConnectReader("es"), machineLine, churchLine)
}

func TestSlide_HasTheChurchsTranslationWithoutAnEngine(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	enableTranslation(room)

	room.ShowSlide(room.AddSong(newPartlyTranslatedSong("es")), 0)

	waitForLines(room.ConnectReader("es"), originalLine, churchLine)
}

func TestSlide_TranslatesATextSlide(t *testing.T) {
	t.Parallel()
	room, _ := startTranslatedRoom(t)

	room.ShowSlide(room.AddNotice("Holy", 60), 0)

	waitForLines(room.ConnectReader("es"), machineLine)
}

func TestSlide_DoesNotWaitForASlowEngine(t *testing.T) {
	t.Parallel()
	room, engine := startTranslatedRoom(t)
	engine.responseLock.Lock()
	defer engine.responseLock.Unlock()
	reader := room.ConnectReader("es")

	room.ShowSlide(room.AddLyrics("Holy"), 0)

	waitForLines(reader, originalLine)
}

func TestSlide_IsTranslatedOnceFor500ReadersOnTwoInstances(t *testing.T) {
	t.Parallel()
	room, engine := startTranslatedRoom(t)
	instances := []*livetest.Room{room, room.WithServer(room.Server.StartPeer())}
	waitForPairs(t, instances[1])
	readers := make([]*livetest.Socket, 500)
	for index := range readers {
		readers[index] = instances[index%len(instances)].ConnectReader("es")
	}

	engine.responseLock.Lock()
	// Either instance can take the readers' jobs, but a draft is always translated where it is requested.
	var drafts sync.WaitGroup
	for _, instance := range instances {
		drafts.Go(func() { requestDraft(instance) })
	}
	room.ShowSlide(room.AddLyrics("Holy\nHoly"), 0)
	for _, reader := range readers {
		waitForLines(reader, originalLine, originalLine)
	}
	engine.responseLock.Unlock()
	drafts.Wait()

	for _, reader := range readers {
		waitForLines(reader, machineLine, machineLine)
	}
	require.EqualValues(t, 1, engine.callCount.Load())
}

func TestSetlist_IsTranslatedWhenALanguageGetsItsFirstReader(t *testing.T) {
	t.Parallel()
	room, engine := startTranslatedRoom(t)
	firstItem := room.AddLyrics("Holy")
	room.AddLyrics("Mighty")
	reader := room.ConnectReader("es")
	livetest.WaitUntil(t, "the second song reaches the engine", func() bool { return engine.callCount.Load() == 2 })

	room.ShowSlide(firstItem, 0)

	require.Equal(t, []live.TranslatedLine{machineLine}, reader.WaitForText("Holy").Translation.Lines)
}

func TestCache_SurvivesARestartWithAFailingEngine(t *testing.T) {
	t.Parallel()
	room, engine := startTranslatedRoom(t)
	room.ShowSlide(room.AddLyrics("Holy"), 0)
	waitForLines(room.ConnectReader("es"), machineLine)

	engine.isFailing.Store(true)
	room.Server.Stop()

	waitForLines(room.WithServer(room.Server.StartPeer()).ConnectReader("es"), machineLine)
}

func TestCache_DoesNotKeepAFailure(t *testing.T) {
	t.Parallel()
	room, engine := startTranslatedRoom(t)
	engine.isFailing.Store(true)
	requestDraft(room).RequireError(http.StatusServiceUnavailable, apierror.CodeUnavailable)

	engine.isFailing.Store(false)

	require.Equal(t, []string{"HOLY"}, apptest.Decode[translation.Draft](requestDraft(room)).Lines)
}

func TestDraft_ReportsAMissingEngine(t *testing.T) {
	t.Parallel()

	requestDraft(livetest.StartRoom(t)).RequireError(http.StatusNotImplemented, apierror.CodeNotConfigured)
}

func TestLanguages_AreTheEnginesAndTheSetlists(t *testing.T) {
	t.Parallel()
	room, _ := startTranslatedRoom(t)
	room.AddSong(newPartlyTranslatedSong("pt"))
	apptest.Save(room.Owner, newPartlyTranslatedSong("de"))

	response := room.Server.NewClient("").Get("/translation/languages?followCode=" + room.FollowCode)

	require.Equal(t, []string{"es", "pt"}, apptest.Decode[translation.LanguageList](response).Languages)
}

func TestLanguages_RejectsAnUnknownFollowCode(t *testing.T) {
	t.Parallel()

	response := apptest.Start(t).NewClient("").Get("/translation/languages?followCode=ZZZZZZ")

	response.RequireError(http.StatusNotFound, apierror.CodeUnknown)
}
