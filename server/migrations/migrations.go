// Package migrations embeds the numbered SQL files. They are append-only: a released file never changes.
package migrations

import "embed"

// Files holds the migrations, which apply in file name order.
//
//go:embed *.sql
var Files embed.FS
