package accounts

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/samber/lo"
	"golang.org/x/text/language"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/reference"
)

const maxArtistNameLength = 200

// ArtistUpdate changes the settings whose field is not nil.
type ArtistUpdate struct {
	Name               *string
	DistributorID      *string
	Market             *string
	MonitoringOn       *bool
	MonitoredPlatforms *[]model.PlatformCode
}

// applyTo returns the changed artist, or a *model.ValidationError.
func (update ArtistUpdate) applyTo(artist model.Artist) (model.Artist, error) {
	var err error
	if update.Name != nil {
		if artist.Name, err = parseArtistName(*update.Name); err != nil {
			return artist, err
		}
	}
	if update.DistributorID != nil {
		if err := reference.ValidateDistributorID(*update.DistributorID); err != nil {
			return artist, err
		}
		artist.DistributorID = update.DistributorID
	}
	if update.Market != nil {
		if artist.Market, err = parseMarket(*update.Market); err != nil {
			return artist, err
		}
	}
	if update.MonitoredPlatforms != nil {
		if artist.MonitoredPlatforms, err = parseMonitoredPlatforms(*update.MonitoredPlatforms); err != nil {
			return artist, err
		}
	}
	artist.MonitoringOn = lo.FromPtrOr(update.MonitoringOn, artist.MonitoringOn)
	return artist, nil
}

func parseArtistName(text string) (string, error) {
	name := strings.Join(strings.Fields(text), " ")
	switch {
	case name == "":
		return "", &model.ValidationError{Field: "name", Message: "Enter the artist's name."}
	case utf8.RuneCountInString(name) > maxArtistNameLength:
		return "", &model.ValidationError{Field: "name", Message: fmt.Sprintf("Use at most %d characters.", maxArtistNameLength)}
	case !utf8.ValidString(name) || strings.ContainsFunc(name, unicode.IsControl):
		return "", &model.ValidationError{Field: "name", Message: "The name has a character that can't be shown. Type it again."}
	default:
		return name, nil
	}
}

// parseMarket returns the country's ISO 3166-1 alpha-2 code, so "uk" gives "GB".
func parseMarket(text string) (string, error) {
	region, err := language.ParseRegion(strings.TrimSpace(text))
	if err != nil || !region.Canonicalize().IsCountry() {
		return "", &model.ValidationError{Field: "market", Message: "Choose a country from the list."}
	}
	return region.Canonicalize().String(), nil
}

func parseMonitoredPlatforms(platforms []model.PlatformCode) ([]model.PlatformCode, error) {
	if len(platforms) == 0 || !lo.EveryBy(platforms, model.PlatformCode.IsValid) {
		return nil, &model.ValidationError{Field: "monitoredPlatforms", Message: "Keep at least one of the listed platforms on."}
	}
	return slices.SortedFunc(slices.Values(lo.Uniq(platforms)), model.ComparePlatforms), nil
}
