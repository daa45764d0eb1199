package model

import (
	"cmp"
	"slices"
	"time"
)

// ImportState is the phase of a CatalogImport.
type ImportState string

const (
	ImportLookingUp ImportState = "looking_up"
	// ImportPreview means that the import waits for the user's selection.
	ImportPreview ImportState = "preview"
	ImportSaving  ImportState = "saving"
	ImportDone    ImportState = "done"
	ImportFailed  ImportState = "failed"
)

// CatalogImport is one link, UPC list or file on its way into an artist's catalog.
type CatalogImport struct {
	ID       string
	ArtistID string
	State    ImportState
	// Link is nil for a UPC list or a file.
	Link *ImportLink `gorm:"serializer:json"`
	// IsLinkPending is true until a worker has listed the link's releases as items.
	IsLinkPending bool
	// Profile is the scanned profile on the link's platform, or nil.
	Profile           *Profile `gorm:"serializer:json"`
	IsProfileSelected bool
	// RowErrors and Problem are text for the user. Problem concerns the import as a whole.
	RowErrors []string `gorm:"serializer:json"`
	Problem   string
	// DueAt is when a worker may claim the import. A claim moves it to the end of the lease.
	DueAt time.Time
	// AttemptCount is the number of claims since the last completed step.
	AttemptCount int
	CreatedAt    time.Time
}

// ImportLink is a parsed link. Exactly one of the IDs is set.
type ImportLink struct {
	Platform  PlatformCode `json:"platform"`
	ProfileID string       `json:"profileId,omitempty"`
	EditionID string       `json:"editionId,omitempty"`
}

// ImportWarning is the reason for an item to start unselected in the preview.
type ImportWarning string

const (
	WarningGuestAppearance ImportWarning = "guest_appearance"
	WarningOtherArtist     ImportWarning = "other_artist"
	// WarningWrongCredit marks a scanned release that has raised a wrong-credit alert.
	WarningWrongCredit ImportWarning = "wrong_credit"
	// WarningDuplicate marks a release with the title and ISRCs of another one.
	WarningDuplicate ImportWarning = "duplicate"
)

// ImportResult is what saving did with a selected item.
type ImportResult string

const (
	ResultAdded ImportResult = "added"
	// ResultCompleted means that an existing release received missing tracks or its cover.
	ResultCompleted ImportResult = "completed"
	ResultUnchanged ImportResult = "unchanged"
	// ResultUnverified means that no platform answered, so the track list could be incomplete.
	ResultUnverified ImportResult = "unverified"
)

// ImportItem is one release of a CatalogImport. An item without a UPC stands for
// the recordings in Tracks, whose release is not identified.
type ImportItem struct {
	ID       string
	ImportID string
	// RowNumber is the row of the file or the line of the list, or 0.
	RowNumber  int
	UPC        UPC
	Title      string
	ArtistName string
	Type       ReleaseType
	// OriginalDate comes from the file or the user.
	OriginalDate ReleaseDate
	// PlatformDate is the earliest date on the platforms that show original dates.
	PlatformDate ReleaseDate
	Tracks       []Recording `gorm:"serializer:json"`
	CoverURL     string
	CoverKey     string
	// Outcomes has the result of the last lookup on each platform that was asked.
	Outcomes map[PlatformCode]Outcome `gorm:"serializer:json"`
	Warning  ImportWarning
	// IsPending is true until a worker has processed the item in the import's current state.
	IsPending  bool
	IsSelected bool
	Result     ImportResult
}

// GetDate returns the date that the release is imported with, or "" when the user must give one.
func (item ImportItem) GetDate() ReleaseDate {
	return cmp.Or(item.OriginalDate, item.PlatformDate)
}

// ListPlatforms returns the platforms with the outcome, in display order.
func (item ImportItem) ListPlatforms(outcome Outcome) []PlatformCode {
	return slices.DeleteFunc(slices.Clone(AllPlatforms), func(code PlatformCode) bool { return item.Outcomes[code] != outcome })
}

// HasOutcome reports whether any platform's lookup had the outcome.
func (item ImportItem) HasOutcome(outcome Outcome) bool {
	return len(item.ListPlatforms(outcome)) > 0
}

// ImportProgress counts the items of an import's current state.
type ImportProgress struct {
	DoneCount  int
	TotalCount int
}
