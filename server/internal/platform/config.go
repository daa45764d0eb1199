package platform

// Config is the operator's configuration of all platforms, with caarlos0/env tags.
type Config struct {
	Spotify      OAuthConfig        `envPrefix:"SPOTIFY_"`
	AppleMusic   AppleMusicConfig   `envPrefix:"APPLE_MUSIC_"`
	YouTubeMusic YouTubeMusicConfig `envPrefix:"YOUTUBE_MUSIC_"`
	AmazonMusic  AmazonMusicConfig  `envPrefix:"AMAZON_MUSIC_"`
	Deezer       DeezerConfig       `envPrefix:"DEEZER_"`
	Tidal        OAuthConfig        `envPrefix:"TIDAL_"`
	SoundCloud   SoundCloudConfig   `envPrefix:"SOUNDCLOUD_"`
	Pandora      PandoraConfig      `envPrefix:"PANDORA_"`
}

// ConnectionConfig holds the settings that every platform has.
type ConnectionConfig struct {
	Enabled bool `env:"ENABLED"`
	// BaseURL replaces the scheme and host of the platform's API.
	BaseURL string `env:"BASE_URL"`
	// RequestsPerSecond applies to all workers together. Nil selects the
	// platform's default, and 0 turns pacing off.
	RequestsPerSecond *float64 `env:"REQUESTS_PER_SECOND"`
}

// OAuthConfig configures a platform that issues OAuth 2.0 access tokens.
type OAuthConfig struct {
	ConnectionConfig
	// TokenURL replaces the whole URL of the token endpoint.
	TokenURL     string `env:"TOKEN_URL"`
	ClientID     string `env:"CLIENT_ID"`
	ClientSecret string `env:"CLIENT_SECRET"`
}

// AppleMusicConfig holds the MusicKit key that signs developer tokens.
type AppleMusicConfig struct {
	ConnectionConfig
	TeamID string `env:"TEAM_ID"`
	KeyID  string `env:"KEY_ID"`
	// PrivateKey is the PEM text of the .p8 file.
	PrivateKey string `env:"PRIVATE_KEY"`
}

// YouTubeMusicConfig holds the API key and the quotas of its Google Cloud project.
// A quota of 0 selects the default of a new project.
type YouTubeMusicConfig struct {
	ConnectionConfig
	APIKey           string `env:"API_KEY"`
	DailyQuota       int    `env:"DAILY_QUOTA"`
	DailySearchQuota int    `env:"DAILY_SEARCH_QUOTA"`
}

// AmazonMusicConfig holds a refresh token of the operator's own Amazon account.
type AmazonMusicConfig struct {
	OAuthConfig
	RefreshToken      string `env:"REFRESH_TOKEN"`
	SecurityProfileID string `env:"SECURITY_PROFILE_ID"`
}

// DeezerConfig has no credentials, because catalog reads need none.
type DeezerConfig struct {
	ConnectionConfig
	// EgressCountry is the country of the server's IP address, which responses depend on.
	EgressCountry string `env:"EGRESS_COUNTRY" envDefault:"US"`
}

// SoundCloudConfig configures SoundCloud's public API.
type SoundCloudConfig struct {
	OAuthConfig
	// EgressCountry is the country of the server's IP address, which responses depend on.
	EgressCountry string `env:"EGRESS_COUNTRY" envDefault:"US"`
}

// PandoraConfig configures Pandora's partner API.
type PandoraConfig struct {
	OAuthConfig
	// RefreshToken, when set, replaces the client-credentials grant.
	RefreshToken string `env:"REFRESH_TOKEN"`
}
