package ratelimit_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/ratelimit"
)

const address = "192.0.2.1"

func TestLimiter_RefillsOverThePeriod(t *testing.T) {
	clock := clockwork.NewFakeClock()
	limiter := ratelimit.New(clock, 1, time.Minute)
	require.NoError(t, limiter.Consume(address))
	require.Error(t, limiter.Consume(address))

	clock.Advance(time.Minute)

	assert.NoError(t, limiter.Consume(address))
}

func TestLimiter_CountsAnIPv6PrefixAsOneClient(t *testing.T) {
	limiter := ratelimit.New(clockwork.NewFakeClock(), 1, time.Minute)
	require.NoError(t, limiter.Consume("2001:db8::1"))

	assert.Error(t, limiter.Consume("2001:db8::2"))
	assert.NoError(t, limiter.Consume("2001:db8:0:1::1"))
}

func exhaustGuesses(guard *ratelimit.CodeGuard) {
	for index := range ratelimit.MaxWrongCodes {
		guard.Record(address, strconv.Itoa(index), false)
	}
}

func TestCodeGuard_BlocksOnlyTheAddressThatGuessed(t *testing.T) {
	guard := ratelimit.NewCodeGuard(clockwork.NewFakeClock())

	exhaustGuesses(guard)

	assert.Error(t, guard.Check(address, "ABC234"))
	assert.NoError(t, guard.Check("192.0.2.2", "ABC234"))
}

func TestCodeGuard_CountsARepeatedWrongCodeOnce(t *testing.T) {
	guard := ratelimit.NewCodeGuard(clockwork.NewFakeClock())

	for range 500 {
		guard.Record(address, "OLD234", false)
	}

	assert.NoError(t, guard.Check(address, "ABC234"))
}

func TestCodeGuard_KeepsAdmittingAnAcceptedCode(t *testing.T) {
	guard := ratelimit.NewCodeGuard(clockwork.NewFakeClock())
	guard.Record(address, "ABC234", true)

	exhaustGuesses(guard)

	assert.NoError(t, guard.Check(address, "ABC234"))
}
