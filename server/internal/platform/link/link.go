// Package link parses the platform links that users paste. It sends no request.
package link

import (
	"errors"
	"net/url"
	"regexp"
	"strings"
	"unicode"

	"stillspin.app/server/internal/model"
)

// Kind is the type of page that a link leads to.
type Kind string

const (
	KindArtist Kind = "artist"
	KindAlbum  Kind = "album"
	KindTrack  Kind = "track"
)

// Link is a parsed link.
type Link struct {
	Platform model.PlatformCode
	Kind     Kind
	// ID is what platform.Client.GetProfile takes for an artist, and what
	// platform.EditionFinder.GetEdition takes for an album. On SoundCloud it is the permalink path.
	ID string
	// AlbumID is set for a track link that also names its album.
	AlbumID string
}

var (
	ErrShortLink    = errors.New("short link contains no ID")
	ErrPandoraToken = errors.New("link contains a Pandora web token instead of an API ID")
	ErrUnknownLink  = errors.New("not a link to an artist, album or track on a supported platform")
)

var spotifyURIPattern = regexp.MustCompile(`^(?i:spotify):(\w+):(\w+)`)

// Parse reads a link with or without its scheme and surrounding spaces. With an
// error, the result still has Platform set when the host belongs to one.
func Parse(text string) (Link, error) {
	address, err := url.Parse(toAbsoluteURL(text))
	if err != nil || (address.Scheme != "http" && address.Scheme != "https") {
		return Link{}, ErrUnknownLink
	}
	site, isKnown := sitesByHost[strings.TrimPrefix(strings.ToLower(address.Hostname()), "www.")]
	if !isKnown {
		return Link{}, ErrUnknownLink
	}
	link, err := site.parse(strings.Trim(address.Path, "/"), address.Query())
	link.Platform = site.platform
	return link, err
}

func toAbsoluteURL(text string) string {
	// Text copied from a message can be wrapped in invisible direction marks.
	text = strings.TrimFunc(text, func(r rune) bool { return unicode.IsSpace(r) || unicode.Is(unicode.Cf, r) })
	text = spotifyURIPattern.ReplaceAllString(text, "open.spotify.com/$1/$2")
	// Pandora's site shows no link with an API ID, so the bare ID is accepted too.
	text = pandoraPattern.ReplaceAllString(text, "pandora.com/$0")
	if firstSegment, _, _ := strings.Cut(text, "/"); strings.HasSuffix(firstSegment, ":") {
		return text
	}
	return "https://" + text
}
