package changefeed

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/database"
	"versicle/server/internal/events"
)

// Change is one saved or deleted record.
type Change struct {
	Collection Collection
	ID         string
	// RoomID is empty for a library record.
	RoomID    string
	IsDeleted bool
	// Record is the saved value, or the last value of a deleted record.
	Record Record
}

// Tx is a write transaction on one owner's records.
type Tx struct {
	DB      *gorm.DB
	Owner   auth.User
	Now     time.Time
	Changes []Change
	// ConfirmedLiveItemID is the live setlist item that the user agreed to remove, or "".
	ConfirmedLiveItemID string
	// IsOwnerUpdated is set when the user's own fields changed, such as the licence numbers.
	IsOwnerUpdated bool
	// IsOwnerDeleted is set when the user's row will be deleted after the observers have run.
	IsOwnerDeleted bool
	// MergedGuestID names a guest whose records now belong to Owner. Observers must reassign their
	// own rows, because the guest's row is deleted after they have run.
	MergedGuestID string

	bus          *events.Bus
	lastSequence int64
	afterCommit  []func()
}

// AfterCommit registers a callback that runs only if the transaction commits.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// QueryOwned starts a query that is limited to the owner's rows.
func (tx *Tx) QueryOwned() *gorm.DB {
	return tx.DB.Where("owner_id = ?", tx.Owner.ID)
}

// Save inserts or replaces record. An id that belongs to another owner gives `not_found`.
func (tx *Tx) Save(record Record) error {
	meta, collection := record.GetMeta(), record.GetCollection()
	meta.OwnerID = tx.Owner.ID
	meta.Sequence = tx.appendChange(record, false)
	hasSameOwner := clause.Eq{Column: clause.Column{Table: clause.CurrentTable, Name: "owner_id"}, Value: tx.Owner.ID}
	upsert := clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{hasSameOwner}}}
	result := tx.DB.Clauses(upsert).Create(record)
	if result.Error != nil {
		return fmt.Errorf("save %s %q: %w", collection, meta.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apierror.NotFound(string(collection), meta.ID)
	}
	return tx.queryTombstone(collection, meta.ID).Delete(&Deletion{}).Error
}

// Delete removes a record that was loaded in this transaction and writes its tombstone.
func (tx *Tx) Delete(record Record) error {
	id, collection := record.GetMeta().ID, record.GetCollection()
	if err := tx.QueryOwned().Where("id = ?", id).Delete(record).Error; err != nil {
		return fmt.Errorf("delete %s %q: %w", collection, id, err)
	}
	sequence := tx.appendChange(record, true)
	return tx.DB.Create(&Deletion{
		Collection: collection, ID: id, OwnerID: tx.Owner.ID, RoomID: record.GetRoomID(), Sequence: sequence,
	}).Error
}

// ListDeletedIDs returns the ids that this transaction has deleted from collection.
func (tx *Tx) ListDeletedIDs(collection Collection) []string {
	var ids []string
	for _, change := range tx.Changes {
		if change.IsDeleted && change.Collection == collection {
			ids = append(ids, change.ID)
		}
	}
	return ids
}

// RequireRecord returns `record_deleted` or `not_found` unless the owner has the record.
func (tx *Tx) RequireRecord(collection Collection, id string) error {
	var rowCount int64
	if err := tx.QueryOwned().Table(tables[collection].name).Where("id = ?", id).Count(&rowCount).Error; err != nil {
		return err
	}
	if rowCount > 0 {
		return nil
	}
	if err := tx.RequireNotDeleted(collection, id); err != nil {
		return err
	}
	return apierror.NotFound(string(collection), id)
}

// RequireNotDeleted returns `record_deleted` if the record has a tombstone.
func (tx *Tx) RequireNotDeleted(collection Collection, id string) error {
	tombstone, err := tx.FindTombstone(collection, id)
	if tombstone != nil {
		return apierror.RecordDeleted(string(collection), id)
	}
	return err
}

// FindTombstone returns the tombstone of a deleted record, or nil.
func (tx *Tx) FindTombstone(collection Collection, id string) (*Deletion, error) {
	return database.FindOne[Deletion](tx.queryTombstone(collection, id))
}

func (tx *Tx) queryTombstone(collection Collection, id string) *gorm.DB {
	return tx.QueryOwned().Model(&Deletion{}).Where("collection = ? AND id = ?", collection, id)
}

// appendChange lists the change for observers and returns its sequence number.
func (tx *Tx) appendChange(record Record, isDeleted bool) int64 {
	tx.Changes = append(tx.Changes, Change{
		Collection: record.GetCollection(), ID: record.GetMeta().ID, RoomID: record.GetRoomID(),
		IsDeleted: isDeleted, Record: record,
	})
	tx.lastSequence++
	return tx.lastSequence
}

// DeleteWhere deletes the owner's records of type T that match condition.
func DeleteWhere[T any, P RecordPointer[T]](tx *Tx, condition string, args ...any) error {
	var records []T
	if err := tx.QueryOwned().Where(condition, args...).Order("id").Find(&records).Error; err != nil {
		return err
	}
	for index := range records {
		if err := tx.Delete(P(&records[index])); err != nil {
			return err
		}
	}
	return nil
}
