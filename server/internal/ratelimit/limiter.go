// Package ratelimit limits attempts per client. State is in memory, per instance, so it needs no Redis.
package ratelimit

import (
	"net/netip"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"github.com/jonboulle/clockwork"
	"golang.org/x/time/rate"

	"versicle/server/internal/apierror"
)

const maxKeyCount = 50_000

// Limiter keeps one token bucket per key.
type Limiter struct {
	clock   clockwork.Clock
	limit   int
	period  time.Duration
	mutex   sync.Mutex
	buckets *simplelru.LRU[string, *rate.Limiter]
}

// New returns a Limiter that allows a burst of limit attempts per key and refills completely over period.
func New(clock clockwork.Clock, limit int, period time.Duration) *Limiter {
	return &Limiter{clock: clock, limit: limit, period: period, buckets: newCache[string, *rate.Limiter]()}
}

// Consume counts one attempt, or returns a rate_limited error if key has none left.
func (l *Limiter) Consume(key string) error {
	if !l.getBucket(key).AllowN(l.clock.Now(), 1) {
		return apierror.RateLimited()
	}
	return nil
}

// Check returns a rate_limited error if key has no attempt left. It counts nothing.
func (l *Limiter) Check(key string) error {
	if l.getBucket(key).TokensAt(l.clock.Now()) < 1 {
		return apierror.RateLimited()
	}
	return nil
}

// Charge counts an attempt that has already run. Concurrent attempts past the limit delay the refill.
func (l *Limiter) Charge(key string) {
	l.getBucket(key).ReserveN(l.clock.Now(), 1)
}

// Reset restores all of key's attempts.
func (l *Limiter) Reset(key string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.buckets.Remove(NormalizeKey(key))
}

func (l *Limiter) getBucket(key string) *rate.Limiter {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	key = NormalizeKey(key)
	bucket, ok := l.buckets.Get(key)
	if !ok {
		bucket = rate.NewLimiter(rate.Limit(float64(l.limit)/l.period.Seconds()), l.limit)
		l.buckets.Add(key, bucket)
	}
	return bucket
}

// NormalizeKey maps an IPv6 address to its /64 prefix, all of which one client can use.
func NormalizeKey(key string) string {
	const prefixBits = 64
	if address, err := netip.ParseAddr(key); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, prefixBits).Masked().String()
	}
	return key
}

func newCache[K comparable, V any]() *simplelru.LRU[K, V] {
	// NewLRU fails only for a size below 1.
	cache, _ := simplelru.NewLRU[K, V](maxKeyCount, nil)
	return cache
}
