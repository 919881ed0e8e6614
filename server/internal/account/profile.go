package account

import (
	"context"
	"strings"

	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/httpapi"
)

// LicenceNumbers holds the church's CCLI licence numbers. An empty string means none.
type LicenceNumbers struct {
	CCLILicenceNumber      string `json:"ccliLicenceNumber" maxLength:"30"`
	StreamingLicenceNumber string `json:"streamingLicenceNumber" maxLength:"30"`
}

type putLicenceInput struct {
	changefeed.WriteParams
	Body LicenceNumbers
}

func (s *service) getAccount(ctx context.Context, _ *httpapi.Empty) (*httpapi.Response[auth.User], error) {
	return httpapi.Respond(s.getCaller(ctx))
}

func (s *service) putLicence(ctx context.Context, input *putLicenceInput) (*httpapi.Response[auth.User], error) {
	return httpapi.Respond(changefeed.WriteOnce(ctx, s.Writer, input.WriteParams, func(tx *changefeed.Tx) (auth.User, error) {
		tx.Owner.CCLILicenceNumber = strings.TrimSpace(input.Body.CCLILicenceNumber)
		tx.Owner.StreamingLicenceNumber = strings.TrimSpace(input.Body.StreamingLicenceNumber)
		return tx.Owner, tx.UpdateOwner("ccli_licence_number", "streaming_licence_number")
	}))
}
