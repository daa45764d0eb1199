package link

import (
	"cmp"
	"net/url"
	"regexp"
	"strings"
)

// Each of these patterns captures the kind and then the ID.
var (
	spotifyPattern     = regexp.MustCompile(`^(?:intl-[\w-]+/|embed/|c/)*(artist|album|track)/([0-9A-Za-z]{22})(?:/|$)`)
	appleMusicPattern  = regexp.MustCompile(`^(?:[A-Za-z]{2}/)?(artist|album|song)/(?:[^/]+/)?(?:id)?(\d+)(?:/see-all)?$`)
	amazonMusicPattern = regexp.MustCompile(`^(artist|album|track)s/([0-9A-Z]{10})(?:/|$)`)
	deezerPattern      = regexp.MustCompile(`^(?:[a-z]{2}(?:-[A-Za-z]{2})?/)?(artist|album|track)/(\d+)(?:/|$)`)
	tidalPattern       = regexp.MustCompile(`^(?:browse/)?(artist|album|track)/(\d+)(?:/|$)`)
	pandoraPattern     = regexp.MustCompile(`^(AR|AL|TR):(\d+)$`)
)

var (
	pandoraTokenPattern = regexp.MustCompile(`^artist/(?:[^/]+/)+(?:AR|AL|TR)\w+$`)

	youTubeChannelPattern = regexp.MustCompile(`^(?:(?:channel|browse)/(UC[\w-]{22})|(@[^/\s]+))(?:/|$)`)
	youTubeVideoIDPattern = regexp.MustCompile(`^[\w-]{11}$`)
	youTubeAlbumIDPattern = regexp.MustCompile(`^OLAK5uy_[\w-]+$`)

	soundCloudSitePattern    = regexp.MustCompile(`^(?:charts|discover|feed|messages|notifications|pages|search|settings|stream|tags|upload|you)(?:/|$)`)
	soundCloudProfilePattern = regexp.MustCompile(`^([\w-]+)(?:/(?:albums|comments|followers|following|likes|popular-tracks|reposts|sets|tracks))?$`)
	soundCloudAlbumPattern   = regexp.MustCompile(`^[\w-]+/sets/[\w-]+$`)
	soundCloudTrackPattern   = regexp.MustCompile(`^[\w-]+/[\w-]+$`)
)

var kindsBySegment = map[string]Kind{
	"artist": KindArtist, "AR": KindArtist,
	"album": KindAlbum, "AL": KindAlbum,
	"track": KindTrack, "TR": KindTrack, "song": KindTrack,
}

func parseSpotify(path string, _ url.Values) (Link, error) {
	return matchPath(spotifyPattern, path, "")
}

func parseAppleMusic(path string, query url.Values) (Link, error) {
	return matchPath(appleMusicPattern, path, query.Get("i"))
}

func parseAmazonMusic(path string, query url.Values) (Link, error) {
	return matchPath(amazonMusicPattern, path, query.Get("trackAsin"))
}

func parseDeezer(path string, _ url.Values) (Link, error) {
	return matchPath(deezerPattern, path, "")
}

func parseTidal(path string, _ url.Values) (Link, error) {
	_, trackPath, _ := strings.Cut(path, "/track/")
	trackID, _, _ := strings.Cut(trackPath, "/")
	return matchPath(tidalPattern, path, trackID)
}

func parsePandora(path string, _ url.Values) (Link, error) {
	if pandoraTokenPattern.MatchString(path) {
		return Link{}, ErrPandoraToken
	}
	link, err := matchPath(pandoraPattern, path, "")
	if err != nil {
		return Link{}, err
	}
	return Link{Kind: link.Kind, ID: path}, nil
}

func parseYouTube(path string, query url.Values) (Link, error) {
	switch channel := youTubeChannelPattern.FindStringSubmatch(path); {
	case channel != nil:
		return Link{Kind: KindArtist, ID: cmp.Or(channel[1], channel[2])}, nil
	case path == "watch" && youTubeVideoIDPattern.MatchString(query.Get("v")):
		return Link{Kind: KindTrack, ID: query.Get("v")}, nil
	case path == "playlist" && youTubeAlbumIDPattern.MatchString(query.Get("list")):
		return Link{Kind: KindAlbum, ID: query.Get("list")}, nil
	default:
		return Link{}, ErrUnknownLink
	}
}

func parseYouTubeShare(path string, _ url.Values) (Link, error) {
	return parseYouTube("watch", url.Values{"v": {path}})
}

func parseSoundCloud(path string, _ url.Values) (Link, error) {
	path = strings.ToLower(path)
	switch profile := soundCloudProfilePattern.FindStringSubmatch(path); {
	case soundCloudSitePattern.MatchString(path):
		return Link{}, ErrUnknownLink
	case profile != nil:
		return Link{Kind: KindArtist, ID: profile[1]}, nil
	case soundCloudAlbumPattern.MatchString(path):
		return Link{Kind: KindAlbum, ID: path}, nil
	case soundCloudTrackPattern.MatchString(path):
		return Link{Kind: KindTrack, ID: path}, nil
	default:
		return Link{}, ErrUnknownLink
	}
}

// matchPath returns a track link when path names an album and trackID is not empty.
func matchPath(pattern *regexp.Regexp, path, trackID string) (Link, error) {
	match := pattern.FindStringSubmatch(path)
	if match == nil {
		return Link{}, ErrUnknownLink
	}
	kind, id := kindsBySegment[match[1]], match[2]
	if kind == KindAlbum && trackID != "" {
		return Link{Kind: KindTrack, ID: trackID, AlbumID: id}, nil
	}
	return Link{Kind: kind, ID: id}, nil
}
