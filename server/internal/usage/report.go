package usage

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
)

// Filter selects logs by their date in the room's time zone.
type Filter struct {
	From   string `query:"from" required:"true" format:"date" pattern:"^[1-9]" doc:"The first date, inclusive."`
	To     string `query:"to" required:"true" format:"date" doc:"The last date, inclusive."`
	RoomID string `query:"roomId" pattern:"^[A-Za-z0-9_-]{1,80}$" doc:"Omit it for every room, including deleted ones."`
}

// Report is the licence report for a Filter.
type Report struct {
	Rows []ReportRow `json:"rows" doc:"Most used first."`
}

// ReportRow counts the uses of the songs that share a CCLI number, or of one song without a number.
type ReportRow struct {
	SongIDs []string `json:"songIds" gorm:"column:song_ids;serializer:json" doc:"Most used first. The first song supplies the details."`
	SongDetails
	UseCount int `json:"useCount"`
}

// SchemaName is the type's name in the OpenAPI file.
func (Report) SchemaName() string { return "UsageReport" }

// SchemaName is the type's name in the OpenAPI file.
func (ReportRow) SchemaName() string { return "UsageReportRow" }

// reportSQL takes a song's details from the library, so that corrections apply to earlier uses. A
// deleted song's details come from its latest log.
const reportSQL = `
WITH used_songs AS (
	SELECT counts.song_id, counts.use_count,
		coalesce(songs.title, latest_log.title) AS title,
		coalesce(songs.author, latest_log.author) AS author,
		coalesce(songs.copyright, latest_log.copyright) AS copyright,
		nullif(coalesce(songs.ccli_number, latest_log.ccli_number), '') AS ccli_number
	FROM (@counts) AS counts
	LEFT JOIN songs ON songs.id = counts.song_id AND songs.owner_id = @ownerID
	LEFT JOIN LATERAL (
		SELECT * FROM usage_logs
		WHERE songs.id IS NULL AND song_id = counts.song_id AND owner_id = @ownerID
		ORDER BY used_at DESC LIMIT 1
	) AS latest_log ON true
)
SELECT
	json_agg(song_id ORDER BY use_count DESC, song_id) AS song_ids,
	(array_agg(title ORDER BY use_count DESC, song_id))[1] AS title,
	(array_agg(author ORDER BY use_count DESC, song_id))[1] AS author,
	(array_agg(copyright ORDER BY use_count DESC, song_id))[1] AS copyright,
	ccli_number,
	sum(use_count)::integer AS use_count
FROM used_songs
GROUP BY ccli_number, CASE WHEN ccli_number IS NULL THEN song_id END
ORDER BY use_count DESC, title`

// queryLogs starts a query for the caller's logs that match the filter.
func (f *Filter) queryLogs(ctx context.Context, db *gorm.DB) (*gorm.DB, error) {
	if f.To < f.From {
		return nil, apierror.Validation("to", "to %s is before from %s", f.To, f.From)
	}
	query := db.WithContext(ctx).Model(&Log{}).
		Where("owner_id = ? AND used_on BETWEEN ? AND ?", auth.GetPrincipal(ctx).OwnerID, f.From, f.To)
	if f.RoomID != "" {
		query = query.Where("room_id = ?", f.RoomID)
	}
	return query, nil
}

func buildReport(ctx context.Context, db *gorm.DB, filter *Filter) (Report, error) {
	logs, err := filter.queryLogs(ctx, db)
	if err != nil {
		return Report{}, err
	}
	report := Report{Rows: []ReportRow{}}
	err = db.WithContext(ctx).Raw(reportSQL, map[string]any{
		"counts":  logs.Select("song_id, count(*) AS use_count").Group("song_id"),
		"ownerID": auth.GetPrincipal(ctx).OwnerID,
	}).Find(&report.Rows).Error
	if err != nil {
		return Report{}, fmt.Errorf("count uses from %s to %s: %w", filter.From, filter.To, err)
	}
	return report, nil
}
