package alerttext

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

var (
	detectedAt  = time.Date(2027, time.January, 8, 13, 15, 0, 0, time.UTC)
	oneTrack    = []model.Recording{{Title: "Undertow", ISRC: "QZAAA2600001"}}
	threeTracks = []model.Recording{{Title: "Undertow"}, {Title: "Slack Water"}, {Title: "Gull Season"}}
)

var evidenceByKind = map[model.AlertKind]model.Evidence{
	model.KindMarketBlocked:   {Market: "US"},
	model.KindTrackUnplayable: {Recordings: oneTrack},
	model.KindForeignRelease:  {FoundTitle: "Midnight Drive"},
	model.KindDetailsChanged:  {Changes: []model.FieldChange{{Field: model.FieldTitle}, {Field: model.FieldDate}}},
	model.KindMoveMismatch:    {Changes: []model.FieldChange{{Field: model.FieldUPC}, {Field: model.FieldISRCs}, {Field: model.FieldDate}}},
}

func buildAlert(kind model.AlertKind) model.Alert {
	return model.Alert{
		Kind: kind, Platform: model.PlatformDeezer, State: model.AlertOpen, Evidence: evidenceByKind[kind], DetectedAt: detectedAt,
		ReleaseID: new("release-1"), Release: &model.Release{Title: "Low Tide Radio"},
	}
}

func buildGroup(kind model.AlertKind, releaseCount, platformCount int) model.AlertGroup {
	var alerts []model.Alert
	for index := range releaseCount {
		for _, code := range model.AllPlatforms[:platformCount] {
			alert := buildAlert(kind)
			alert.ReleaseID, alert.Platform = new(strconv.Itoa(index)), code
			alerts = append(alerts, alert)
		}
	}
	return SummarizeAlerts(alerts)
}

func TestDescribeAlert_WordsEachKind(t *testing.T) {
	for kind, expected := range map[model.AlertKind]Text{
		model.KindReleaseRemoved:  {"Low Tide Radio is gone from Deezer", "Missing on two checks in a row"},
		model.KindMarketBlocked:   {"Low Tide Radio is blocked on Deezer in the United States", "Still available in other countries"},
		model.KindTrackUnplayable: {"“Undertow” won’t play on Deezer", "Low Tide Radio is still listed"},
		model.KindReleaseNoShow:   {"Low Tide Radio hasn’t arrived on Deezer", "Release day has begun in every time zone"},
		model.KindForeignRelease:  {"“Midnight Drive” is on your Deezer profile", "It isn’t in any of your releases"},
		model.KindMisfiledRelease: {"Low Tide Radio is on someone else’s profile on Deezer", "Live, but not credited to your profile"},
		model.KindDetailsChanged:  {"Low Tide Radio changed on Deezer", "Title and release date"},
		model.KindMoveMismatch:    {"The new version of Low Tide Radio doesn’t match on Deezer", "Different UPC, ISRCs and release date"},
	} {
		assert.Equal(t, expected, DescribeAlert(buildAlert(kind)))
	}
}

func TestDescribeAlert_WordsEachEndedKind(t *testing.T) {
	for kind, expected := range map[model.AlertKind]string{
		model.KindReleaseRemoved:  "Low Tide Radio is back on Deezer",
		model.KindMarketBlocked:   "Low Tide Radio is back on Deezer in the United States",
		model.KindTrackUnplayable: "“Undertow” is back on Deezer",
		model.KindReleaseNoShow:   "Low Tide Radio is now live on Deezer",
		model.KindForeignRelease:  "“Midnight Drive” is no longer on your Deezer profile",
		model.KindMisfiledRelease: "Low Tide Radio is now on your Deezer profile",
		model.KindDetailsChanged:  "Low Tide Radio changed back on Deezer",
		model.KindMoveMismatch:    "The mismatch for Low Tide Radio has cleared on Deezer",
	} {
		alert := buildAlert(kind)
		alert.CauseEndedAt = &detectedAt

		assert.Equal(t, expected, DescribeAlert(alert).Title)
	}
}

func TestDescribeAlert_ResolvedByUserIsNotBack(t *testing.T) {
	alert := buildAlert(model.KindReleaseRemoved)
	alert.State = model.AlertResolved

	assert.Equal(t, "Low Tide Radio is gone from Deezer", DescribeAlert(alert).Title)
}

func TestDescribeAlert_NamesTracksAndCountry(t *testing.T) {
	for expected, evidence := range map[string]model.Evidence{
		"“Undertow” and 2 other tracks won’t play on Deezer": {Recordings: threeTracks},
		"“Undertow” won’t play on Deezer in Germany":         {Recordings: oneTrack, Market: "DE"},
		"“Undertow” won’t play on Deezer in the Netherlands": {Recordings: oneTrack, Market: "NL"},
	} {
		alert := buildAlert(model.KindTrackUnplayable)
		alert.Evidence = evidence

		assert.Equal(t, expected, DescribeAlert(alert).Title)
	}
}

func TestDescribeAlert_WordsExpiredEvidence(t *testing.T) {
	for kind, expected := range map[model.AlertKind]Text{
		model.KindMarketBlocked:   {"Low Tide Radio is blocked on Deezer in your country", "Still available in other countries"},
		model.KindTrackUnplayable: {"A track won’t play on Deezer", "Low Tide Radio is still listed"},
		model.KindForeignRelease:  {"Someone else’s release is on your Deezer profile", "It isn’t in any of your releases"},
		model.KindDetailsChanged:  {"Low Tide Radio changed on Deezer", "Release details"},
	} {
		alert := buildAlert(kind)
		alert.Evidence = model.Evidence{IsExpired: true}

		assert.Equal(t, expected, DescribeAlert(alert))
	}
}

func TestDescribeGroup_CountsReleasesAndPlatforms(t *testing.T) {
	for expected, group := range map[string]model.AlertGroup{
		"23 releases gone from 8 platforms":                   buildGroup(model.KindReleaseRemoved, 23, 8),
		"3 releases gone from Spotify":                        buildGroup(model.KindReleaseRemoved, 3, 1),
		"Low Tide Radio is gone from Spotify and Apple Music": buildGroup(model.KindReleaseRemoved, 1, 2),
		"2 releases haven’t arrived on 3 platforms":           buildGroup(model.KindReleaseNoShow, 2, 3),
		"“Midnight Drive” is on your profile on 4 platforms":  buildGroup(model.KindForeignRelease, 1, 4),
	} {
		assert.Equal(t, expected, DescribeGroup(group).Title)
	}
}

func TestSummarizeAlerts_NamesTheLongestTrackList(t *testing.T) {
	deezerAlert, tidalAlert := buildAlert(model.KindTrackUnplayable), buildAlert(model.KindTrackUnplayable)
	tidalAlert.Platform, tidalAlert.Evidence.Recordings = model.PlatformTidal, threeTracks

	group := SummarizeAlerts([]model.Alert{deezerAlert, tidalAlert})

	assert.Equal(t, "“Undertow” and 2 other tracks won’t play on Deezer and TIDAL", DescribeGroup(group).Title)
}
