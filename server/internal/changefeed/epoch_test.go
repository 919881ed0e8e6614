package changefeed_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apptest"
	"versicle/server/internal/changefeed"
)

func pullEpoch(server *apptest.Server) string { return server.CreateGuest().PullChanges(0).SyncEpoch }

func TestSyncEpoch_SurvivesARestart(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	epoch := pullEpoch(server)

	server.Stop()

	assert.Equal(t, epoch, pullEpoch(server.StartPeer()))
}

func TestSyncEpoch_ChangesWhenARestoreRecreatesTheTable(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	epoch := pullEpoch(server)

	require.NoError(t, server.DB.Exec(`
		CREATE TABLE restored AS TABLE sync_epoch;
		DROP TABLE sync_epoch;
		ALTER TABLE restored RENAME TO sync_epoch`).Error)

	assert.NotEqual(t, epoch, pullEpoch(server))
}

func TestRotateSyncEpoch_ChangesTheEpoch(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	epoch := pullEpoch(server)

	require.NoError(t, changefeed.RotateSyncEpoch(server.DB))

	assert.NotEqual(t, epoch, pullEpoch(server))
}
