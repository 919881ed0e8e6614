// Package changes serves the change feed, from which devices replicate an owner's records.
package changes

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"net/http"

	"gorm.io/gorm"

	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/mediaslide"
	"versicle/server/internal/playlist"
	"versicle/server/internal/room"
	"versicle/server/internal/setlist"
	"versicle/server/internal/song"
	"versicle/server/internal/style"
	"versicle/server/internal/textslide"
	"versicle/server/internal/timer"
)

// PageSize is the maximum number of records and deletions in a Page.
const PageSize = 500

// Page holds the current value of each record that changed after a cursor.
type Page struct {
	SyncEpoch      string                  `json:"syncEpoch" doc:"Changes when a backup is restored, which invalidates every cursor."`
	Cursor         int64                   `json:"cursor"`
	HasMore        bool                    `json:"hasMore"`
	RemainingCount int64                   `json:"remainingCount" doc:"Number of changes after this page."`
	User           auth.User               `json:"user"`
	Rooms          []room.Room             `json:"rooms"`
	Songs          []song.Song             `json:"songs"`
	SetlistItems   []setlist.Item          `json:"setlistItems"`
	Playlists      []playlist.Playlist     `json:"playlists"`
	TextSlides     []textslide.TextSlide   `json:"textSlides"`
	Timers         []timer.Timer           `json:"timers"`
	MediaSlides    []mediaslide.MediaSlide `json:"mediaSlides"`
	Styles         []style.Style           `json:"styles"`
	Deletions      []changefeed.Deletion   `json:"deletions"`
}

// SchemaName is the type's name in the OpenAPI file.
func (*Page) SchemaName() string { return "ChangePage" }

type listInput struct {
	Cursor int64 `query:"cursor" minimum:"0" doc:"The cursor of the last page applied; 0 for everything."`
	Limit  int   `query:"limit" minimum:"1" maximum:"500" doc:"The maximum number of changes in the page; 500 if omitted."`
}

// Register adds the change feed operation.
func Register(api *httpapi.API, db *gorm.DB) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listChanges", Method: http.MethodGet, Path: "/changes",
		Summary: "List records changed and deleted after a cursor", Access: httpapi.AccessVolunteer,
	}, func(ctx context.Context, input *listInput) (*httpapi.Response[Page], error) {
		var page Page
		// Every table is read from one snapshot, so the cursor covers exactly what the page contains.
		err := db.WithContext(ctx).Transaction(func(snapshot *gorm.DB) error {
			if err := page.loadHeader(snapshot, auth.GetPrincipal(ctx), input); err != nil {
				return err
			}
			return page.loadRecords(snapshot, auth.GetPrincipal(ctx), input.Cursor)
		}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
		return httpapi.Respond(page, err)
	})
}

func (p *Page) loadHeader(db *gorm.DB, principal auth.Principal, input *listInput) error {
	user, err := auth.GetUser(db, principal.OwnerID)
	if err != nil {
		return err
	}
	p.User = principal.RedactUser(user)
	if p.SyncEpoch, err = changefeed.GetSyncEpoch(db); err != nil {
		return fmt.Errorf("load sync epoch: %w", err)
	}
	if p.Cursor, p.RemainingCount, err = changefeed.FindPageEnd(db, principal, input.Cursor, cmp.Or(input.Limit, PageSize)); err != nil {
		return err
	}
	p.HasMore = p.RemainingCount > 0
	if !p.HasMore {
		p.Cursor = user.LastSequence
	}
	return nil
}

func (p *Page) loadRecords(db *gorm.DB, principal auth.Principal, cursor int64) error {
	loadRange := func(query *gorm.DB, target any) error {
		return query.Where("sequence > ? AND sequence <= ?", cursor, p.Cursor).Order("sequence").Find(target).Error
	}
	targets := map[changefeed.Collection]any{
		changefeed.Rooms:        &p.Rooms,
		changefeed.Songs:        &p.Songs,
		changefeed.SetlistItems: &p.SetlistItems,
		changefeed.Playlists:    &p.Playlists,
		changefeed.TextSlides:   &p.TextSlides,
		changefeed.Timers:       &p.Timers,
		changefeed.MediaSlides:  &p.MediaSlides,
		changefeed.Styles:       &p.Styles,
	}
	for collection, target := range targets {
		if err := loadRange(changefeed.QueryVisible(db, principal, collection), target); err != nil {
			return fmt.Errorf("load changed %s: %w", collection, err)
		}
	}
	return loadRange(changefeed.QueryDeletions(db, principal), &p.Deletions)
}
