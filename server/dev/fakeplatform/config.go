package fakeplatform

import (
	"math"
	"strconv"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"

	"stillspin.app/server/dev/fakeplatform/applemusic"
	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

// Config returns the configuration that enables every production adapter and
// points it at its fake, with pacing and daily quotas off.
func (platforms *Platforms) Config() platform.Config {
	return lo.Must(env.ParseAsWithOptions[platform.Config](env.Options{Environment: platforms.Environment()}))
}

// Environment returns Config as environment variables, for a server in another process.
func (platforms *Platforms) Environment() map[string]string {
	unlimitedQuota := strconv.Itoa(math.MaxInt32)
	variables := map[string]string{
		"APPLE_MUSIC_TEAM_ID":              applemusic.TeamID,
		"APPLE_MUSIC_KEY_ID":               applemusic.KeyID,
		"APPLE_MUSIC_PRIVATE_KEY":          applemusic.EncodePrivateKey(),
		"YOUTUBE_MUSIC_API_KEY":            wire.APIKey,
		"YOUTUBE_MUSIC_DAILY_QUOTA":        unlimitedQuota,
		"YOUTUBE_MUSIC_DAILY_SEARCH_QUOTA": unlimitedQuota,
		"AMAZON_MUSIC_REFRESH_TOKEN":       wire.RefreshToken,
		"AMAZON_MUSIC_SECURITY_PROFILE_ID": wire.APIKey,
	}
	for code, server := range platforms.servers {
		prefix := strings.ToUpper(string(code))
		variables[prefix+"_ENABLED"] = "true"
		variables[prefix+"_BASE_URL"] = server.listener.URL
		variables[prefix+"_REQUESTS_PER_SECOND"] = "0"
		if server.api.Token != nil {
			variables[prefix+"_TOKEN_URL"] = server.listener.URL + wire.TokenPath
			variables[prefix+"_CLIENT_ID"] = wire.ClientID
			variables[prefix+"_CLIENT_SECRET"] = wire.ClientSecret
		}
	}
	return variables
}

// NewTransportOptions returns options under which an adapter fails without delay
// during a fault and succeeds as soon as the fault ends.
func NewTransportOptions() transport.Options {
	return transport.Options{RetryDelay: time.Millisecond, DefaultPause: time.Millisecond}
}
