// Package deezer reads Deezer's public API.
package deezer

import (
	"cmp"
	"strings"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/albumlookup"
	"stillspin.app/server/internal/platform/transport"
)

const (
	baseURL                  = "https://api.deezer.com"
	defaultRequestsPerSecond = 8
	// quotaWindow is the period of Deezer's request quota, whose error gives no retry delay.
	quotaWindow = 5 * time.Second
)

// New returns a client for a server whose requests come from config.EgressCountry.
func New(config platform.DeezerConfig, options transport.Options) (*albumlookup.Client, error) {
	options.DefaultPause = cmp.Or(options.DefaultPause, quotaWindow)
	api, err := transport.New(transport.API{
		Platform:          model.PlatformDeezer,
		BaseURL:           baseURL,
		RequestsPerSecond: defaultRequestsPerSecond,
		Classify:          classifyResponse,
	}, config.ConnectionConfig, options)
	if err != nil {
		return nil, err
	}
	return albumlookup.NewClient(
		source{api: api, egressCountry: strings.ToUpper(config.EgressCountry)},
		albumlookup.Settings{BatchSize: 1},
	), nil
}
