package link

import (
	"net/url"

	"stillspin.app/server/internal/model"
)

// site parses the links of one host. path has no leading or trailing slash.
type site struct {
	platform model.PlatformCode
	parse    func(path string, query url.Values) (Link, error)
}

// sitesByHost is keyed by the host without "www.".
var sitesByHost = map[string]site{
	"open.spotify.com":    {model.PlatformSpotify, parseSpotify},
	"artists.spotify.com": {model.PlatformSpotify, parseSpotify},
	"spotify.link":        {model.PlatformSpotify, rejectShortLink},
	"link.tospotify.com":  {model.PlatformSpotify, rejectShortLink},

	"music.apple.com":       {model.PlatformAppleMusic, parseAppleMusic},
	"geo.music.apple.com":   {model.PlatformAppleMusic, parseAppleMusic},
	"embed.music.apple.com": {model.PlatformAppleMusic, parseAppleMusic},
	"itunes.apple.com":      {model.PlatformAppleMusic, parseAppleMusic},
	"geo.itunes.apple.com":  {model.PlatformAppleMusic, parseAppleMusic},
	"apple.co":              {model.PlatformAppleMusic, rejectShortLink},

	"music.youtube.com": {model.PlatformYouTubeMusic, parseYouTube},
	"youtube.com":       {model.PlatformYouTubeMusic, parseYouTube},
	"m.youtube.com":     {model.PlatformYouTubeMusic, parseYouTube},
	"youtu.be":          {model.PlatformYouTubeMusic, parseYouTubeShare},

	"music.amazon.com":    {model.PlatformAmazonMusic, parseAmazonMusic},
	"music.amazon.ca":     {model.PlatformAmazonMusic, parseAmazonMusic},
	"music.amazon.co.jp":  {model.PlatformAmazonMusic, parseAmazonMusic},
	"music.amazon.co.uk":  {model.PlatformAmazonMusic, parseAmazonMusic},
	"music.amazon.com.au": {model.PlatformAmazonMusic, parseAmazonMusic},
	"music.amazon.com.br": {model.PlatformAmazonMusic, parseAmazonMusic},
	"music.amazon.com.mx": {model.PlatformAmazonMusic, parseAmazonMusic},
	"music.amazon.de":     {model.PlatformAmazonMusic, parseAmazonMusic},
	"music.amazon.es":     {model.PlatformAmazonMusic, parseAmazonMusic},
	"music.amazon.fr":     {model.PlatformAmazonMusic, parseAmazonMusic},
	"music.amazon.in":     {model.PlatformAmazonMusic, parseAmazonMusic},
	"music.amazon.it":     {model.PlatformAmazonMusic, parseAmazonMusic},
	"amzn.to":             {model.PlatformAmazonMusic, rejectShortLink},

	"deezer.com":       {model.PlatformDeezer, parseDeezer},
	"link.deezer.com":  {model.PlatformDeezer, rejectShortLink},
	"deezer.page.link": {model.PlatformDeezer, rejectShortLink},

	"tidal.com":        {model.PlatformTidal, parseTidal},
	"listen.tidal.com": {model.PlatformTidal, parseTidal},

	"soundcloud.com":    {model.PlatformSoundCloud, parseSoundCloud},
	"m.soundcloud.com":  {model.PlatformSoundCloud, parseSoundCloud},
	"on.soundcloud.com": {model.PlatformSoundCloud, rejectShortLink},

	"pandora.com":      {model.PlatformPandora, parsePandora},
	"pandora.app.link": {model.PlatformPandora, rejectShortLink},
}

func rejectShortLink(string, url.Values) (Link, error) {
	return Link{}, ErrShortLink
}
