package app

import (
	"sunwright/server/internal/identity"
	"sunwright/server/internal/notifications"
	"sunwright/server/internal/outbox"
	"sunwright/server/internal/ratelimit"
	"sunwright/server/internal/worker"
)

var periodicJobs = []worker.PeriodicJob{
	{Name: "delete_expired_sessions", Schedule: "@hourly", Run: identity.DeleteExpired},
	{Name: "delete_expired_rate_limits", Schedule: "@hourly", Run: ratelimit.DeleteExpired},
	{Name: "delete_expired_outbox_entries", Schedule: "@hourly", Run: outbox.DeleteExpired},
	{Name: "delete_expired_notifications", Schedule: "@daily", Run: notifications.DeleteExpired},
	// Every time zone reaches 07:00 on a quarter hour of UTC.
	{Name: "send_digests", Schedule: "*/15 * * * *", Run: notifications.SendDigests},
}
