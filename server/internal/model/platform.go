package model

import "slices"

// PlatformCode identifies a streaming platform.
type PlatformCode string

const (
	PlatformSpotify      PlatformCode = "spotify"
	PlatformAppleMusic   PlatformCode = "apple_music"
	PlatformYouTubeMusic PlatformCode = "youtube_music"
	PlatformAmazonMusic  PlatformCode = "amazon_music"
	PlatformDeezer       PlatformCode = "deezer"
	PlatformTidal        PlatformCode = "tidal"
	PlatformSoundCloud   PlatformCode = "soundcloud"
	PlatformPandora      PlatformCode = "pandora"
)

// AllPlatforms lists every platform in display order.
var AllPlatforms = []PlatformCode{
	PlatformSpotify,
	PlatformAppleMusic,
	PlatformYouTubeMusic,
	PlatformAmazonMusic,
	PlatformDeezer,
	PlatformTidal,
	PlatformSoundCloud,
	PlatformPandora,
}

var platformNames = map[PlatformCode]string{
	PlatformSpotify:      "Spotify",
	PlatformAppleMusic:   "Apple Music",
	PlatformYouTubeMusic: "YouTube Music",
	PlatformAmazonMusic:  "Amazon Music",
	PlatformDeezer:       "Deezer",
	PlatformTidal:        "TIDAL",
	PlatformSoundCloud:   "SoundCloud",
	PlatformPandora:      "Pandora",
}

// DisplayName returns the name that users know the platform by.
func (code PlatformCode) DisplayName() string {
	return platformNames[code]
}

// IsValid reports whether code is one of AllPlatforms.
func (code PlatformCode) IsValid() bool {
	return slices.Contains(AllPlatforms, code)
}

// ComparePlatforms orders two codes as AllPlatforms does.
func ComparePlatforms(a, b PlatformCode) int {
	return slices.Index(AllPlatforms, a) - slices.Index(AllPlatforms, b)
}
