package changefeed

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/database"
)

// QueryVisible starts a query on the records of collection that principal may read.
func QueryVisible(db *gorm.DB, principal auth.Principal, collection Collection) *gorm.DB {
	table := tables[collection]
	query := db.Table(table.name).Where("owner_id = ?", principal.OwnerID)
	if principal.IsVolunteer() && table.roomColumn != "" {
		return query.Where(table.roomColumn+" = ?", principal.VolunteerRoomID)
	}
	return query
}

// QueryDeletions starts a query on the tombstones that principal may read.
func QueryDeletions(db *gorm.DB, principal auth.Principal) *gorm.DB {
	query := db.Model(&Deletion{}).Where("owner_id = ?", principal.OwnerID)
	if principal.IsVolunteer() {
		return query.Where("room_id IN ('', ?)", principal.VolunteerRoomID)
	}
	return query
}

// GetVisible loads one record. Another owner's record, or another room's for a volunteer, gives `not_found`.
func GetVisible[T any, P RecordPointer[T]](db *gorm.DB, principal auth.Principal, id string) (*T, error) {
	collection := P(new(T)).GetCollection()
	record, err := database.FindOne[T](QueryVisible(db, principal, collection).Where("id = ?", id))
	if err == nil && record == nil {
		return nil, apierror.NotFound(string(collection), id)
	}
	return record, err
}

// Find loads one of the owner's records, or returns nil if there is none.
func Find[T any](tx *Tx, id string) (*T, error) {
	return database.FindOne[T](tx.QueryOwned().Where("id = ?", id))
}

// FindPageEnd returns the sequence number of the last change in the page that follows cursor, and the
// number of changes after that page. pageEnd is meaningful only if remainingCount is positive.
func FindPageEnd(db *gorm.DB, principal auth.Principal, cursor int64, pageSize int) (pageEnd, remainingCount int64, err error) {
	sources := []any{QueryDeletions(db, principal).Select("sequence").Where("sequence > ?", cursor)}
	for _, collection := range slices.Sorted(maps.Keys(tables)) {
		sources = append(sources, QueryVisible(db, principal, collection).Select("sequence").Where("sequence > ?", cursor))
	}
	changes := db.Raw("?"+strings.Repeat(" UNION ALL ?", len(sources)-1), sources...)
	err = db.Raw(`
		WITH changes AS (?), page AS (SELECT sequence FROM changes ORDER BY sequence LIMIT ?)
		SELECT coalesce(max(sequence), 0), (SELECT count(*) FROM changes) - count(*) FROM page`,
		changes, pageSize).Row().Scan(&pageEnd, &remainingCount)
	if err != nil {
		return 0, 0, fmt.Errorf("find page end after cursor %d: %w", cursor, err)
	}
	return pageEnd, remainingCount, nil
}
