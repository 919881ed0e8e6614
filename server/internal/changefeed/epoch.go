package changefeed

import "gorm.io/gorm"

// GetSyncEpoch identifies the database's history: cursors are comparable only within one epoch.
// pg_restore recreates the table under a new OID or in another cluster, so it changes the epoch by itself.
func GetSyncEpoch(db *gorm.DB) (string, error) {
	var epoch string
	err := db.Raw(`
		SELECT md5(concat_ws(':', seed, sync_epoch.tableoid, system_identifier))
		FROM sync_epoch, pg_control_system()`).Scan(&epoch).Error
	return epoch, err
}

// RotateSyncEpoch starts a new epoch. It is needed after restoring a physical backup, which preserves OIDs.
func RotateSyncEpoch(db *gorm.DB) error {
	return db.Exec("UPDATE sync_epoch SET seed = gen_random_uuid()").Error
}
