package collection

import (
	"context"

	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/httpapi"
)

type listInput struct {
	Cursor int64 `query:"cursor" minimum:"0" doc:"The cursor of the previous page."`
	Limit  int   `query:"limit" minimum:"1" maximum:"500" default:"100"`
}

// Page is one page of a collection.
type Page[T any] struct {
	Items   []T   `json:"items"`
	Cursor  int64 `json:"cursor"`
	HasMore bool  `json:"hasMore"`
}

func (h handlers[T, R, P]) listRecords(ctx context.Context, input *listInput) (*httpapi.Response[Page[T]], error) {
	page := Page[T]{Items: []T{}, Cursor: input.Cursor}
	err := changefeed.QueryVisible(h.DB.WithContext(ctx), auth.GetPrincipal(ctx), P(new(T)).GetCollection()).
		Where("sequence > ?", input.Cursor).Order("sequence").Limit(input.Limit + 1).Find(&page.Items).Error
	if len(page.Items) > input.Limit {
		page.Items, page.HasMore = page.Items[:input.Limit], true
	}
	if len(page.Items) > 0 {
		page.Cursor = P(&page.Items[len(page.Items)-1]).GetMeta().Sequence
	}
	return httpapi.Respond(page, err)
}
