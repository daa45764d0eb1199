package website

import (
	"cmp"
	"fmt"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/model"
)

// listingCondition is a displayed listing state or one of the constants below. It selects the color of a bar segment.
type listingCondition string

const (
	conditionMissing      = listingCondition(model.ListingMissing)
	conditionChanged      = listingCondition(model.ListingChanged)
	conditionPartlyLive   = listingCondition("partly-live")
	conditionConfirming   = listingCondition("confirming")
	conditionUnchecked    = listingCondition("unchecked")
	conditionInconclusive = listingCondition("inconclusive")
)

// coverageNotes are the conditions that a row names, from the most to the least severe.
var coverageNotes = []struct {
	condition listingCondition
	format    string
	tone      tone
}{
	{conditionMissing, "missing on %s", toneRed},
	{conditionPartlyLive, "not every track plays on %s", toneRed},
	{conditionChanged, "changed on %s", toneAmber},
	{conditionConfirming, "checking %s again", ""},
	{conditionUnchecked, "not checked yet on %s", ""},
	{conditionInconclusive, "couldn’t check %s", ""},
}

type releaseRow struct {
	model.Release
	Conditions   []listingCondition
	CoverageText string
	Tone         tone
}

type releaseListView struct {
	Artist      model.Artist
	ArtistLinks []navigationLink
	Query       string
	Rows        []releaseRow
	Pagination  pagination
}

func (s *server) listReleases(c *gin.Context, artist model.Artist) error {
	query := getSearchQuery(c)
	releases, err := s.Store.SearchReleases(c.Request.Context(), artist.ID, query, getPageRequest(c))
	if err != nil {
		return err
	}
	artists, err := s.Store.ListArtistNames(c.Request.Context(), artist.AccountID)
	if err != nil {
		return err
	}
	return s.renderPage(c, "releases/list", releaseListView{
		Artist: artist,
		ArtistLinks: lo.Map(artists, func(other model.Artist, _ int) navigationLink {
			return navigationLink{Label: other.Name, Path: getReleasesPath(other.ID), IsCurrent: other.ID == artist.ID}
		}),
		Query:      query,
		Rows:       lo.Map(releases.Items, func(release model.Release, _ int) releaseRow { return buildReleaseRow(release, artist, s.Now()) }),
		Pagination: buildPagination(c, releases.NextCursor),
	})
}

func buildReleaseRow(release model.Release, artist model.Artist, now time.Time) releaseRow {
	coverage := release.GetCoverage(artist, now)
	row := releaseRow{
		Release:    release,
		Conditions: lo.Map(coverage.Listings, func(listing model.DisplayedListing, _ int) listingCondition { return classifyListing(listing) }),
	}
	isUnchecked := func(listing model.DisplayedListing) bool { return listing.UnknownReason == model.ReasonNotCheckedYet }
	switch {
	case release.IsUpcoming(now) && coverage.LiveCount == 0:
		row.CoverageText = "Upcoming"
	case lo.EveryBy(coverage.Listings, isUnchecked):
		row.CoverageText = "Not checked yet"
	default:
		row.CoverageText, row.Tone = describeCoverage(coverage)
	}
	return row
}

func classifyListing(listing model.DisplayedListing) listingCondition {
	switch {
	case listing.State.IsLive() && len(listing.Listing.ListUnplayableTrackIDs()) > 0:
		return conditionPartlyLive
	case listing.UnknownReason == model.ReasonConfirming:
		return conditionConfirming
	case listing.State == model.ListingUnknown && listing.UnknownReason == model.ReasonNotCheckedYet:
		return conditionUnchecked
	// A listing stays live when its lookup is inconclusive.
	case listing.State == model.ListingUnknown, listing.State == model.ListingLive && listing.UnknownReason != "":
		return conditionInconclusive
	default:
		return listingCondition(listing.State)
	}
}

func describeCoverage(coverage model.Coverage) (string, tone) {
	text := fmt.Sprintf("Live on %d of %d", coverage.LiveCount, coverage.MonitoredCount)
	var textTone tone
	for _, note := range coverageNotes {
		var platforms []model.PlatformCode
		for _, listing := range coverage.Listings {
			if classifyListing(listing) == note.condition {
				platforms = append(platforms, listing.Listing.Platform)
			}
		}
		if len(platforms) > 0 {
			text += " · " + fmt.Sprintf(note.format, alerttext.FormatPlatforms(platforms))
			textTone = cmp.Or(textTone, note.tone)
		}
	}
	return text, textTone
}
