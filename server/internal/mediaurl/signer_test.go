package mediaurl_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/mediaurl"
)

func getSignature(t *testing.T, signedURL string) string {
	t.Helper()
	parsedURL, err := url.Parse(signedURL)
	require.NoError(t, err)
	return parsedURL.Query().Get("signature")
}

func TestVerifySignature_AcceptsOwnSignature(t *testing.T) {
	signer := mediaurl.NewSigner("key")

	assert.True(t, signer.VerifySignature("a", getSignature(t, signer.SignURL("a"))))
}

func TestVerifySignature_RejectsSignatureOfAnotherFile(t *testing.T) {
	signer := mediaurl.NewSigner("key")

	assert.False(t, signer.VerifySignature("b", getSignature(t, signer.SignURL("a"))))
}

func TestVerifySignature_RejectsSignatureOfAnotherKey(t *testing.T) {
	signature := getSignature(t, mediaurl.NewSigner("other key").SignURL("a"))

	assert.False(t, mediaurl.NewSigner("key").VerifySignature("a", signature))
}
