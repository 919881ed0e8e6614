package changefeed

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/events"
)

// UpdateOwner stores the named columns of tx.Owner and notifies the owner's devices.
func (tx *Tx) UpdateOwner(columns ...string) error {
	tx.IsOwnerUpdated = true
	return tx.DB.Model(&auth.User{}).Where("id = ?", tx.Owner.ID).Select(columns).Updates(tx.Owner).Error
}

// RevokeSessions deletes the owner's sessions that match condition. Their sockets close after the commit.
func (tx *Tx) RevokeSessions(condition string, args ...any) error {
	return tx.deleteSessions(tx.DB.Where("user_id = ?", tx.Owner.ID).Where(condition, args...))
}

// RevokeAllSessions deletes every session of the owner and of the owner's volunteers.
func (tx *Tx) RevokeAllSessions() error {
	return tx.deleteSessions(tx.DB.Where("user_id = ?", tx.Owner.ID))
}

func (tx *Tx) deleteSessions(query *gorm.DB) error {
	var sessions []auth.Session
	if err := query.Clauses(clause.Returning{}).Delete(&sessions).Error; err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	tx.AfterCommit(func() {
		for _, session := range sessions {
			events.Publish(tx.bus, events.SessionRevoked, session.ID)
		}
	})
	return auth.RecordEndedVolunteers(tx.DB, sessions, tx.Now)
}

// MergeGuest moves a guest's records to the owner, and deletes the guest.
func (tx *Tx) MergeGuest(guestID string) error {
	guest, err := lockOwner(tx.DB, guestID)
	if err != nil {
		return err
	}
	if !guest.IsGuest {
		return apierror.Forbidden("user %q is not a guest", guestID)
	}
	// Offsetting the guest's sequence numbers appends its feed to the owner's.
	columns := map[string]any{"owner_id": tx.Owner.ID, "sequence": gorm.Expr("sequence + ?", tx.lastSequence)}
	for _, table := range tables {
		if err := tx.DB.Table(table.name).Where("owner_id = ?", guestID).Updates(columns).Error; err != nil {
			return fmt.Errorf("reassign %s: %w", table.name, err)
		}
	}
	// The device sends its unacknowledged writes again as the account.
	if err := tx.DB.Model(&idempotencyKey{}).Where("owner_id = ?", guestID).Update("owner_id", tx.Owner.ID).Error; err != nil {
		return fmt.Errorf("reassign idempotency keys: %w", err)
	}
	tx.lastSequence += guest.LastSequence
	tx.MergedGuestID = guestID
	// This includes the guest's volunteers, who were not invited to the account's library.
	if err := tx.deleteSessions(tx.DB.Where("user_id = ?", guestID)); err != nil {
		return err
	}
	// Their final song uses belong to the account, which now owns their room.
	return tx.DB.Model(&auth.EndedVolunteerSession{}).Where("user_id = ?", guestID).Update("user_id", tx.Owner.ID).Error
}

// updateUserRows is the last step of a transaction, so that observers can still read what deleting a user cascades to.
func (tx *Tx) updateUserRows() error {
	if tx.MergedGuestID != "" {
		if err := tx.DB.Where("id = ?", tx.MergedGuestID).Delete(&auth.User{}).Error; err != nil {
			return err
		}
	}
	owner := tx.DB.Model(&auth.User{}).Where("id = ?", tx.Owner.ID)
	if tx.IsOwnerDeleted {
		return owner.Delete(&auth.User{}).Error
	}
	if tx.lastSequence == tx.Owner.LastSequence {
		return nil
	}
	return owner.Update("last_sequence", tx.lastSequence).Error
}
