package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/account"
	"versicle/server/internal/apptest"
)

func TestPutLicence_ReplacesBothNumbersInTheChangeFeed(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	guest.Put("/account/licence", account.LicenceNumbers{CCLILicenceNumber: "1", StreamingLicenceNumber: "2"}).RequireStatus(http.StatusOK)

	guest.Put("/account/licence", account.LicenceNumbers{CCLILicenceNumber: " 123456 "}).RequireStatus(http.StatusOK)

	user := guest.PullChanges(0).User
	assert.Equal(t, "123456", user.CCLILicenceNumber)
	assert.Empty(t, user.StreamingLicenceNumber)
}
