package syncengine

import (
	"context"
	"fmt"
	"time"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
)

// MaxPullLimit is the default and the largest number of sync entries in a page.
const MaxPullLimit = 5000

// Pull returns the PullResponse JSON for the entries after since, or from the start if since is nil.
// clock is a committed value of the company's sync clock, read after the request arrived. limit must be from 1 to MaxPullLimit.
func (e *Engine) Pull(ctx context.Context, actor model.Actor, clock database.SyncClock, since *time.Time, limit int) ([]byte, error) {
	page := newPullPage(fmt.Sprintf("%s.%d.%s.%s", actor.Role, actor.ScopeVersion, policy.GetHash(), clock.Epoch))
	page.cursor = clock.SyncedAt
	if since != nil && !clock.SyncedAt.After(*since) {
		return page.encode()
	}
	if err := e.pullSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer e.pullSlots.Release(1)
	err := e.store.Read(ctx, actor, func(tx *database.Tx) error {
		tx.UseGenericPlans()
		if since != nil {
			return page.read(tx, *since, limit)
		}
		page.Permissions = policy.GetPermissions(actor.Role)
		if err := page.queueEntryCount(tx); err != nil {
			return err
		}
		return page.read(tx, time.Time{}, limit)
	})
	if err != nil {
		return nil, err
	}
	return page.encode()
}
