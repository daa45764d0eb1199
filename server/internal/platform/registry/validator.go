package registry

import (
	"fmt"
	"math"
	"regexp"
	"strings"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

var countryPattern = regexp.MustCompile(`^[A-Z]{2}$`)

// validator collects the problems in one platform's variables. It never quotes a credential or a URL.
type validator struct {
	prefix   string
	problems []error
}

func newValidator(code model.PlatformCode) *validator {
	return &validator{prefix: strings.ToUpper(string(code)) + "_"}
}

func (validator *validator) addProblem(name, format string, args ...any) {
	validator.problems = append(validator.problems, fmt.Errorf("%s%s %s", validator.prefix, name, fmt.Sprintf(format, args...)))
}

func (validator *validator) requireValue(name, value string) {
	if strings.TrimSpace(value) == "" {
		validator.addProblem(name, "is required when %sENABLED is true", validator.prefix)
	}
}

func (validator *validator) checkOptionalURL(name, value string) {
	if _, err := transport.ParseHTTPURL(value); value != "" && err != nil {
		validator.addProblem(name, "is invalid: %v", err)
	}
}

func (validator *validator) checkNotNegative(name string, value float64) {
	if value < 0 || math.IsNaN(value) {
		validator.addProblem(name, "is %v, expected 0 or more", value)
	}
}

func (validator *validator) checkEgressCountry(country string) {
	if !countryPattern.MatchString(country) {
		validator.addProblem("EGRESS_COUNTRY", "is %q, expected an upper-case ISO 3166-1 alpha-2 code", country)
	}
}

func (validator *validator) checkConnection(config platform.ConnectionConfig) {
	validator.checkOptionalURL("BASE_URL", config.BaseURL)
	if config.RequestsPerSecond != nil {
		validator.checkNotNegative("REQUESTS_PER_SECOND", *config.RequestsPerSecond)
	}
}

func (validator *validator) checkOAuth(config platform.OAuthConfig) {
	validator.checkOptionalURL("TOKEN_URL", config.TokenURL)
	validator.requireValue("CLIENT_ID", config.ClientID)
	validator.requireValue("CLIENT_SECRET", config.ClientSecret)
}

func (validator *validator) checkAppleMusic(config platform.AppleMusicConfig) {
	validator.requireValue("TEAM_ID", config.TeamID)
	validator.requireValue("KEY_ID", config.KeyID)
	validator.requireValue("PRIVATE_KEY", config.PrivateKey)
	if _, err := transport.NewSignedJWT(config.TeamID, config.KeyID, config.PrivateKey); config.PrivateKey != "" && err != nil {
		validator.addProblem("PRIVATE_KEY", "is invalid: expected the PEM text of a MusicKit .p8 file")
	}
}

func (validator *validator) checkYouTubeMusic(config platform.YouTubeMusicConfig) {
	validator.requireValue("API_KEY", config.APIKey)
	validator.checkNotNegative("DAILY_QUOTA", float64(config.DailyQuota))
	validator.checkNotNegative("DAILY_SEARCH_QUOTA", float64(config.DailySearchQuota))
}

func (validator *validator) checkAmazonMusic(config platform.AmazonMusicConfig) {
	validator.checkOAuth(config.OAuthConfig)
	validator.requireValue("REFRESH_TOKEN", config.RefreshToken)
	validator.requireValue("SECURITY_PROFILE_ID", config.SecurityProfileID)
}

func (validator *validator) checkSoundCloud(config platform.SoundCloudConfig) {
	validator.checkOAuth(config.OAuthConfig)
	validator.checkEgressCountry(config.EgressCountry)
}
