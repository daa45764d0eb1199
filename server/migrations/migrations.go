// Package migrations embeds the goose SQL files. They run forward only.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
