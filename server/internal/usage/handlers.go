package usage

import (
	"context"
	"net/http"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/database"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/room"
)

// minUseYear is the year to which a device's clock resets.
const minUseYear = 1970

// LogList holds logs, latest first.
type LogList struct {
	Logs []Log `json:"logs"`
}

// SchemaName is the type's name in the OpenAPI file.
func (LogList) SchemaName() string { return "UsageLogList" }

type listInput struct {
	Filter
	SongIDs []string `query:"songIds" required:"true" maxItems:"100" doc:"The songIds of a report row."`
}

type offlineUseInput struct {
	httpapi.IDParam
	Body SongUse
}

type handlers struct {
	db       *gorm.DB
	clock    clockwork.Clock
	sessions *auth.Sessions
}

// Register adds the usage operations.
func Register(api *httpapi.API, db *gorm.DB, clock clockwork.Clock, sessions *auth.Sessions) {
	h := handlers{db: db, clock: clock, sessions: sessions}
	httpapi.Register(api, httpapi.Operation{
		ID: "getUsageReport", Method: http.MethodGet, Path: "/usage-report", Summary: "Count song uses by CCLI number",
	}, h.getReport)
	httpapi.Register(api, httpapi.Operation{
		ID: "listUsageLogs", Method: http.MethodGet, Path: "/usage-logs", Summary: "List the uses of songs",
	}, h.listLogs)
	httpapi.Register(api, httpapi.Operation{
		ID: "deleteUsageLog", Method: http.MethodDelete, Path: "/usage-logs/{id}", Summary: "Remove a mistaken use",
	}, h.deleteLog)
	httpapi.Register(api, httpapi.Operation{
		ID: "logOfflineUse", Method: http.MethodPost, Path: "/rooms/{id}/usage-logs",
		Summary: "Log a song that was shown offline, once per room and day", Access: httpapi.AccessVolunteer,
	}, h.logOfflineUse)
	httpapi.Register(api, httpapi.Operation{
		ID: "logFinalUses", Method: http.MethodPost, Path: "/usage-logs/final", Access: httpapi.AccessPublic,
		Summary: "Log the offline uses of the ended volunteer session whose token is the bearer token, once",
	}, h.logFinalUses)
}

func (h handlers) getReport(ctx context.Context, filter *Filter) (*httpapi.Response[Report], error) {
	return httpapi.Respond(buildReport(ctx, h.db, filter))
}

func (h handlers) listLogs(ctx context.Context, input *listInput) (*httpapi.Response[LogList], error) {
	query, err := input.queryLogs(ctx, h.db)
	if err != nil {
		return nil, err
	}
	list := LogList{Logs: []Log{}}
	err = query.Where("song_id IN ?", input.SongIDs).Order("used_at DESC").
		Select("id, room_id, room_name, song_id, title, author, copyright, ccli_number, used_at, to_char(used_on, 'YYYY-MM-DD') AS used_on").
		Find(&list.Logs).Error
	return httpapi.Respond(list, err)
}

func (h handlers) deleteLog(ctx context.Context, input *httpapi.IDParam) (*httpapi.Empty, error) {
	result := h.db.WithContext(ctx).Where("id = ? AND owner_id = ?", input.ID, auth.GetPrincipal(ctx).OwnerID).Delete(&Log{})
	if result.Error == nil && result.RowsAffected == 0 {
		return nil, apierror.NotFound("usage log", input.ID)
	}
	return nil, result.Error
}

// logOfflineUse bypasses the change feed's writer: the insert is idempotent, and the writer would lock
// the live state after the log's row, which is the reverse of a live command's order.
func (h handlers) logOfflineUse(ctx context.Context, input *offlineUseInput) (*httpapi.Empty, error) {
	use := input.Body
	if use.UsedAt.UTC().Year() < minUseYear {
		return nil, apierror.Validation("usedAt", "usedAt %s is before the year %d", use.UsedAt, minUseYear)
	}
	// The device's clock can be ahead of the server's.
	if now := h.clock.Now(); use.UsedAt.After(now) {
		use.UsedAt = now
	}

	db, ownerID := h.db.WithContext(ctx), auth.GetPrincipal(ctx).OwnerID
	tombstone, err := database.FindOne[changefeed.Deletion](
		db.Where("owner_id = ? AND id = ? AND collection = ?", ownerID, input.ID, changefeed.Rooms))
	if err != nil {
		return nil, err
	}
	// A volunteer's session ends with their room, so a deleted room is never theirs.
	if tombstone != nil && !auth.GetPrincipal(ctx).IsVolunteer() {
		return nil, insertReportedLog(db, ownerID, input.ID, use)
	}
	usedRoom, err := room.GetVisible(ctx, h.db, input.ID)
	if err != nil {
		return nil, err
	}
	return nil, insertLog(db, usedRoom.ID, usedRoom.TimeZone, use)
}
