package app

import (
	"context"

	"sunwright/server/internal/database"
	"sunwright/server/internal/identity"
	"sunwright/server/internal/notifications"
	"sunwright/server/internal/outbox"
	"sunwright/server/internal/photos"
	"sunwright/server/internal/ratelimit"
	"sunwright/server/internal/worker"
)

func listPeriodicJobs(photoService *photos.Service) []worker.PeriodicJob {
	deleteUnattachedObjects := func(ctx context.Context, _ *database.Store) error { return photoService.DeleteUnattachedObjects(ctx) }
	return []worker.PeriodicJob{
		{Name: "delete_expired_sessions", Schedule: "@hourly", Run: identity.DeleteExpired},
		{Name: "delete_expired_rate_limits", Schedule: "@hourly", Run: ratelimit.DeleteExpired},
		{Name: "delete_expired_outbox_entries", Schedule: "@hourly", Run: outbox.DeleteExpired},
		{Name: "delete_unattached_objects", Schedule: "@hourly", Run: deleteUnattachedObjects},
		{Name: "delete_expired_notifications", Schedule: "@daily", Run: notifications.DeleteExpired},
		// The scheduler drops a run while Redis is down. A run with no company due is one query.
		{Name: "send_digests", Schedule: "* * * * *", Run: notifications.SendDigests},
	}
}
