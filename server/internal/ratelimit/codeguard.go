package ratelimit

import (
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"github.com/jonboulle/clockwork"

	"versicle/server/internal/secret"
)

// MaxWrongCodes is the number of distinct wrong codes that one address may try in a burst.
const MaxWrongCodes = 30

const wrongCodePeriod = 10 * time.Minute

type codeAttempt struct{ address, codeHash string }

// CodeGuard limits code guessing. A congregation shares one IP address, so only distinct wrong codes
// count, and a code that was accepted from an address stays admitted from it.
type CodeGuard struct {
	failures *Limiter
	mutex    sync.Mutex
	accepted *simplelru.LRU[codeAttempt, bool]
}

// NewCodeGuard returns a CodeGuard with no history.
func NewCodeGuard(clock clockwork.Clock) *CodeGuard {
	return &CodeGuard{failures: New(clock, MaxWrongCodes, wrongCodePeriod), accepted: newCache[codeAttempt, bool]()}
}

// Check returns a rate_limited error if address may not try code now.
func (g *CodeGuard) Check(address, code string) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if wasAccepted, _ := g.accepted.Get(codeAttempt{address, secret.Hash(code)}); wasAccepted {
		return nil
	}
	return g.failures.Check(address)
}

// Record stores the outcome of an attempt that Check admitted.
func (g *CodeGuard) Record(address, code string, isAccepted bool) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	attempt := codeAttempt{address, secret.Hash(code)}
	if !isAccepted && !g.accepted.Contains(attempt) {
		g.failures.Charge(address)
	}
	g.accepted.Add(attempt, isAccepted)
}
