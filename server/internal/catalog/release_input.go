package catalog

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/samber/lo"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/reference"
)

// The fields that a rejected ReleaseInput's validation errors name.
const (
	FieldTitle         = "title"
	FieldType          = "type"
	FieldUPC           = "upc"
	FieldOriginalDate  = "originalDate"
	FieldDistributorID = "distributorId"
)

const (
	maxTitleLength = 500
	minReleaseYear = 1900
	// maxLeadYears catches a mistyped year, which would keep a release upcoming and so without alerts.
	maxLeadYears = 2
)

// ReleaseTypes lists every type in display order.
var ReleaseTypes = []model.ReleaseType{model.ReleaseSingle, model.ReleaseEP, model.ReleaseAlbum}

// ReleaseInput is a release as the user typed it.
type ReleaseInput struct {
	Title        string
	Type         string
	UPC          string
	OriginalDate string
	// DistributorID is empty for the artist's distributor.
	DistributorID string
	// Tracks can contain empty entries, which are ignored.
	Tracks []TrackInput
}

// TrackInput is a track as the user typed it. The ISRC is optional.
type TrackInput struct {
	Title string
	ISRC  string
}

// GetTrackTitleField returns the field of a track's title. number counts from 1.
func GetTrackTitleField(number int) string {
	return fmt.Sprintf("track-title-%d", number)
}

// GetTrackISRCField returns the field of a track's ISRC. number counts from 1.
func GetTrackISRCField(number int) string {
	return fmt.Sprintf("track-isrc-%d", number)
}

// parse returns the details, or the joined errors of all invalid fields. storedUPC is empty for a new release.
func (input ReleaseInput) parse(storedUPC model.UPC, now time.Time) (ReleaseDetails, error) {
	details := ReleaseDetails{Type: model.ReleaseType(input.Type), DistributorID: lo.EmptyableToPtr(input.DistributorID)}
	var titleErr, typeErr, upcErr, dateErr, distributorErr error
	details.Title, titleErr = ParseTitle(FieldTitle, input.Title)
	details.UPC, upcErr = parseUPC(input.UPC, storedUPC)
	details.OriginalDate, dateErr = ParseOriginalDate(FieldOriginalDate, input.OriginalDate, now)
	if !slices.Contains(ReleaseTypes, details.Type) {
		typeErr = &model.ValidationError{Field: FieldType, Message: "Choose a type from the list."}
	}
	if details.DistributorID != nil {
		distributorErr = reference.ValidateDistributorID(input.DistributorID)
	}
	recordings, trackErrs := parseTracks(input.Tracks)
	details.Recordings = recordings
	return details, errors.Join(append(trackErrs, titleErr, typeErr, upcErr, dateErr, distributorErr)...)
}

// ParseTitle returns text on one line, or a *model.ValidationError for field.
func ParseTitle(field, text string) (string, error) {
	title := alerttext.CollapseWhitespace(text)
	switch {
	case title == "":
		return "", &model.ValidationError{Field: field, Message: "Enter the title."}
	case utf8.RuneCountInString(title) > maxTitleLength:
		return "", &model.ValidationError{Field: field, Message: fmt.Sprintf("Use at most %d characters.", maxTitleLength)}
	default:
		return title, nil
	}
}

// ParseOriginalDate returns a plausible release date, or a *model.ValidationError for field.
func ParseOriginalDate(field, text string, now time.Time) (model.ReleaseDate, error) {
	text = strings.TrimSpace(text)
	date := model.NormalizeReleaseDate(text)
	switch {
	case text == "":
		return "", &model.ValidationError{Field: field, Message: "Enter the date it was first released."}
	case date == "":
		return "", &model.ValidationError{Field: field, Message: "Write the date as year-month-day, such as 2024-03-15."}
	case !IsPlausibleDate(date, now):
		return "", &model.ValidationError{Field: field, Message: fmt.Sprintf("Check the year: %d doesn’t look right.", date.StartTime().Year())}
	default:
		return date, nil
	}
}

// IsPlausibleDate reports whether date is between minReleaseYear and maxLeadYears after now.
func IsPlausibleDate(date model.ReleaseDate, now time.Time) bool {
	start := date.StartTime()
	return start.Year() >= minReleaseYear && !start.After(now.AddDate(maxLeadYears, 0, 0))
}

// parseUPC accepts storedUPC as it is, because platforms also hold barcodes with a wrong check digit.
func parseUPC(text string, storedUPC model.UPC) (model.UPC, error) {
	upc, err := model.ParseUPC(text)
	switch {
	case storedUPC != "" && model.NormalizeUPC(text) == storedUPC:
		return storedUPC, nil
	case errors.Is(err, model.ErrUPCCheckDigit):
		return "", &model.ValidationError{Field: FieldUPC, Message: "One of the digits is wrong. Compare it with the UPC at your distributor."}
	case err != nil:
		return "", &model.ValidationError{Field: FieldUPC, Message: "A UPC has 12 or 13 digits."}
	default:
		return upc, nil
	}
}

func parseTracks(inputs []TrackInput) ([]model.Recording, []error) {
	var recordings []model.Recording
	var fieldErrors []error
	for index, input := range inputs {
		if strings.TrimSpace(input.Title+input.ISRC) == "" {
			continue
		}
		title, err := ParseTitle(GetTrackTitleField(index+1), input.Title)
		fieldErrors = append(fieldErrors, err)
		isrc := model.NormalizeISRC(input.ISRC)
		if isrc == "" && strings.TrimSpace(input.ISRC) != "" {
			fieldErrors = append(fieldErrors, &model.ValidationError{Field: GetTrackISRCField(index + 1), Message: "An ISRC looks like USABC2600001."})
		}
		recordings = append(recordings, model.Recording{Title: title, ISRC: isrc})
	}
	if len(recordings) == 0 {
		return nil, []error{&model.ValidationError{Field: GetTrackTitleField(1), Message: "Add at least one track."}}
	}
	return recordings, fieldErrors
}
