// Package ratelimit counts events in fixed windows. The counts are in PostgreSQL, so limits hold while Redis is down.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
)

// ExceededError is a rate_limited refusal with the time until its window ends.
type ExceededError struct {
	RetryAfter time.Duration
}

var errRateLimited = apperror.New(api.ErrorCodeRateLimited, "Too many attempts")

func (*ExceededError) Error() string { return errRateLimited.Error() }

func (*ExceededError) Unwrap() error { return errRateLimited }

// Counter limits the events of one key. A window starts at its first event.
type Counter struct {
	store   *database.Store
	keyHash string
	limit   int
	window  time.Duration
}

type windowState struct {
	EventCount int
	ResetsAt   time.Time
}

// NewCounter returns a Counter that allows limit events of key in each window. Only a hash of key is stored.
func NewCounter(store *database.Store, key string, limit int, window time.Duration) Counter {
	return Counter{store: store, keyHash: fmt.Sprintf("%x", sha256.Sum256([]byte(key))), limit: limit, window: window}
}

// Increment counts an event, and returns an ExceededError if it is over the limit.
func (c Counter) Increment(ctx context.Context) error {
	now := c.store.Now()
	var state windowState
	err := c.store.QueryAllCompanies(ctx).Raw(`
		INSERT INTO rate_limits AS stored (key_hash, event_count, resets_at) VALUES (?, 1, ?)
		ON CONFLICT (key_hash) DO UPDATE SET
			event_count = CASE WHEN stored.resets_at > ? THEN stored.event_count + 1 ELSE 1 END,
			resets_at = CASE WHEN stored.resets_at > ? THEN stored.resets_at ELSE excluded.resets_at END
		RETURNING event_count, resets_at`, c.keyHash, now.Add(c.window), now, now).Scan(&state).Error
	if err == nil && state.EventCount > c.limit {
		return &ExceededError{RetryAfter: state.ResetsAt.Sub(now)}
	}
	return err
}

// Check returns an ExceededError if the limit is reached. It counts no event.
func (c Counter) Check(ctx context.Context) error {
	now := c.store.Now()
	var state windowState
	err := c.store.QueryAllCompanies(ctx).Table("rate_limits").
		Where("key_hash = ? AND resets_at > ?", c.keyHash, now).Scan(&state).Error
	if err == nil && state.EventCount >= c.limit {
		return &ExceededError{RetryAfter: state.ResetsAt.Sub(now)}
	}
	return err
}

// Reset sets the count to zero.
func (c Counter) Reset(ctx context.Context) error {
	_, err := c.store.Execute(ctx, "DELETE FROM rate_limits WHERE key_hash = ?", c.keyHash)
	return err
}

// DeleteExpired removes the counts of ended windows.
func DeleteExpired(ctx context.Context, store *database.Store) error {
	_, err := store.Execute(ctx, "DELETE FROM rate_limits WHERE resets_at <= ?", store.Now())
	return err
}
