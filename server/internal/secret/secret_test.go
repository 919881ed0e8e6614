package secret_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/secret"
)

func TestNewCode_HasNoLookAlikeCharacters(t *testing.T) {
	assert.Regexp(t, `^[2-9A-HJ-NP-Z]{1000}$`, secret.NewCode(1000))
}

func TestNormalizeCode_IgnoresCaseSpacesAndHyphens(t *testing.T) {
	assert.Equal(t, "ABCD2345", secret.NormalizeCode(" ab-Cd – 2345\n"))
}

func TestDeriveKey_DiffersByPurpose(t *testing.T) {
	assert.NotEqual(t, secret.DeriveKey("key", "session"), secret.DeriveKey("key", "media"))
}
