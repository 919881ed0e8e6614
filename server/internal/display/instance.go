package display

import (
	"context"
	"fmt"
	"time"

	"versicle/server/internal/events"
)

// instanceTimeout is how long an instance's connections count after its last heartbeat.
// Heartbeats use PostgreSQL's clock, so that the instances' clocks need not agree.
const instanceTimeout = 5 * time.Second

// RecordHeartbeat marks an instance as running. It reports whether the instance was unknown,
// in which case none of its connections are stored.
func (s *Service) RecordHeartbeat(ctx context.Context, instanceID string) (bool, error) {
	db := s.DB.WithContext(ctx)
	result := db.Exec("UPDATE server_instances SET heartbeat_at = now() WHERE id = ?", instanceID)
	if result.Error != nil || result.RowsAffected > 0 {
		return false, result.Error
	}
	return true, db.Exec("INSERT INTO server_instances (id, heartbeat_at) VALUES (?, now())", instanceID).Error
}

// DeleteExpiredInstances removes the connections of instances whose heartbeat has stopped.
func (s *Service) DeleteExpiredInstances(ctx context.Context) error {
	return s.deleteInstances(ctx, "heartbeat_at < now() - make_interval(secs => ?)", instanceTimeout.Seconds())
}

// DeleteInstance removes the connections of an instance that is shutting down.
func (s *Service) DeleteInstance(ctx context.Context, instanceID string) error {
	return s.deleteInstances(ctx, "id = ?", instanceID)
}

func (s *Service) deleteInstances(ctx context.Context, condition string, argument any) error {
	var roomIDs []string
	// The statement's snapshot still contains the room_connections rows that the deletion cascades to.
	err := s.DB.WithContext(ctx).Raw(`
		WITH deleted AS (DELETE FROM server_instances WHERE `+condition+` RETURNING id)
		UPDATE presence_revisions SET rev = rev + 1
		WHERE room_id IN (SELECT room_id FROM room_connections JOIN deleted ON deleted.id = instance_id)
		RETURNING room_id`, argument).Scan(&roomIDs).Error
	if err != nil {
		return fmt.Errorf("delete server instances: %w", err)
	}
	for _, roomID := range roomIDs {
		events.Publish(s.Events, PresenceChanged, roomID)
	}
	return nil
}
