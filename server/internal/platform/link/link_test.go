package link

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

const (
	spotifyID = "4aB7cD9eF1gH3iJ5kL6mN8"
	channelID = "UCa1b2c3d4e5f6g7h8i9j0-_"
)

var textsByLink = map[Link][]string{
	{model.PlatformSpotify, KindArtist, spotifyID, ""}: {
		"https://open.spotify.com/artist/" + spotifyID + "?si=abc",
		" \u200e open.spotify.com/intl-de/artist/" + spotifyID + "/\n",
		"HTTPS://Open.Spotify.com/artist/" + spotifyID + "/discography/all",
		"https://artists.spotify.com/c/artist/" + spotifyID + "/home",
	},
	{model.PlatformSpotify, KindAlbum, spotifyID, ""}: {"spotify:album:" + spotifyID, "https://open.spotify.com/embed/album/" + spotifyID},
	{model.PlatformSpotify, KindTrack, spotifyID, ""}: {"http://open.spotify.com/track/" + spotifyID},

	{model.PlatformAppleMusic, KindArtist, "123", ""}: {
		"https://music.apple.com/us/artist/marlowe-vane/123",
		"geo.itunes.apple.com/gb/artist/id123?mt=1",
	},
	{model.PlatformAppleMusic, KindAlbum, "456", ""}: {
		"https://music.apple.com/us/album/1989/456",
		"https://geo.music.apple.com/album/456",
		"https://embed.music.apple.com/jp/album/%E6%B3%A2/456",
		"https://itunes.apple.com/us/album/tide/id456",
	},
	{model.PlatformAppleMusic, KindTrack, "789", "456"}: {"https://music.apple.com/us/album/tide/456?i=789"},
	{model.PlatformAppleMusic, KindTrack, "789", ""}:    {"https://music.apple.com/us/song/tide/789"},

	{model.PlatformYouTubeMusic, KindArtist, channelID, ""}: {
		"https://www.youtube.com/channel/" + channelID + "/videos",
		"music.youtube.com/channel/" + channelID + "?si=abc",
	},
	{model.PlatformYouTubeMusic, KindArtist, "@marlowe.vane", ""}: {"https://youtube.com/@marlowe.vane/releases"},
	{model.PlatformYouTubeMusic, KindAlbum, "OLAK5uy_abc-1", ""}:  {"https://music.youtube.com/playlist?list=OLAK5uy_abc-1"},
	{model.PlatformYouTubeMusic, KindTrack, "a1b2c3d4e5_", ""}:    {"https://music.youtube.com/watch?v=a1b2c3d4e5_", "youtu.be/a1b2c3d4e5_"},

	{model.PlatformAmazonMusic, KindArtist, "B0D7000001", ""}:          {"https://music.amazon.co.uk/artists/B0D7000001/marlowe-vane"},
	{model.PlatformAmazonMusic, KindAlbum, "B0D7000002", ""}:           {"https://music.amazon.com/albums/B0D7000002"},
	{model.PlatformAmazonMusic, KindTrack, "B0D7000003", "B0D7000002"}: {"https://music.amazon.com/albums/B0D7000002/?trackAsin=B0D7000003"},

	{model.PlatformDeezer, KindArtist, "27", ""}:        {"https://www.deezer.com/en/artist/27?utm_source=share"},
	{model.PlatformDeezer, KindAlbum, "456", ""}:        {"deezer.com/album/456"},
	{model.PlatformDeezer, KindTrack, "2900000001", ""}: {"www.deezer.com/us/track/2900000001"},

	{model.PlatformTidal, KindArtist, "123", ""}:   {"https://tidal.com/browse/artist/123?u", "https://listen.tidal.com/artist/123"},
	{model.PlatformTidal, KindAlbum, "456", ""}:    {"https://www.tidal.com/album/456/u"},
	{model.PlatformTidal, KindTrack, "789", ""}:    {"https://tidal.com/browse/track/789"},
	{model.PlatformTidal, KindTrack, "789", "456"}: {"https://tidal.com/album/456/track/789/u"},

	{model.PlatformSoundCloud, KindArtist, "marlowe-vane", ""}: {
		"https://soundcloud.com/Marlowe-Vane?utm_medium=text",
		"m.soundcloud.com/marlowe-vane/tracks",
	},
	{model.PlatformSoundCloud, KindAlbum, "marlowe-vane/sets/tide", ""}: {"https://soundcloud.com/marlowe-vane/sets/tide"},
	{model.PlatformSoundCloud, KindTrack, "marlowe-vane/tide", ""}:      {"https://soundcloud.com/marlowe-vane/tide"},

	{model.PlatformPandora, KindArtist, "AR:123", ""}: {"https://www.pandora.com/AR:123", "AR:123"},
	{model.PlatformPandora, KindAlbum, "AL:456", ""}:  {"pandora.com/AL:456"},
	{model.PlatformPandora, KindTrack, "TR:789", ""}:  {"https://www.pandora.com/TR%3A789"},
}

var textsByError = map[error][]string{
	ErrShortLink: {
		"https://spotify.link/aBc", "link.tospotify.com/aBc", "https://apple.co/3xYz",
		"https://link.deezer.com/s/aBc", "https://deezer.page.link/aBc", "https://on.soundcloud.com/aBc",
	},
	ErrPandoraToken: {
		"https://www.pandora.com/artist/marlowe-vane/ARk7Jt2x",
		"https://www.pandora.com/artist/marlowe-vane/tide/ALp9Vq4c",
	},
	ErrUnknownLink: {
		"", "Marlowe Vane", "https://example.com/artist/123", "ftp://tidal.com/album/456",
		"https://open.spotify.com.example.com/artist/" + spotifyID,
		"https://open.spotify.com/prerelease/" + spotifyID,
		"https://open.spotify.com/playlist/" + spotifyID,
		"https://open.spotify.com/album/truncated",
		"https://music.apple.com/us/album/tide",
		"https://music.youtube.com/browse/MPREb_abc",
		"https://music.youtube.com/playlist?list=PLabc",
		"https://soundcloud.com/you/likes",
	},
}

func TestParse_ReadsLink(t *testing.T) {
	for expected, texts := range textsByLink {
		for _, text := range texts {
			t.Run(text, func(t *testing.T) {
				actual, err := Parse(text)

				require.NoError(t, err)
				assert.Equal(t, expected, actual)
			})
		}
	}
}

func TestParse_NamesCauseOfRejection(t *testing.T) {
	for expected, texts := range textsByError {
		for _, text := range texts {
			t.Run(text, func(t *testing.T) {
				_, err := Parse(text)

				assert.ErrorIs(t, err, expected)
			})
		}
	}
}

func TestParse_NamesPlatformOfShortLink(t *testing.T) {
	actual, _ := Parse("https://spotify.link/aBc")

	assert.Equal(t, Link{Platform: model.PlatformSpotify}, actual)
}
