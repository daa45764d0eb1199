package catalogimport

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// Preview is an import's items compared with the artist's catalog.
type Preview struct {
	// Candidates are ordered by date, newest first, after those without one.
	Candidates []Candidate
	// UnidentifiedRecordings are items without a UPC whose recording is on no known release.
	UnidentifiedRecordings []model.ImportItem
}

// Candidate is a release that the import found.
type Candidate struct {
	model.ImportItem
	// ExistingRelease is the catalog's release with the same UPC, or nil.
	ExistingRelease *model.Release
}

// IsSelectable reports whether saving the candidate would change the catalog.
func (candidate Candidate) IsSelectable() bool {
	release := candidate.ExistingRelease
	if release == nil {
		return true
	}
	addsCover := release.CoverKey == "" && candidate.CoverURL != ""
	return addsCover || !slices.Equal(release.Recordings(), mergeTracks(release.Recordings(), candidate.Tracks))
}

// IsSelectedByDefault reports whether the candidate has details, a conclusive lookup and no warning.
func (candidate Candidate) IsSelectedByDefault() bool {
	isConclusive := candidate.HasOutcome(model.OutcomeFound) || !candidate.HasOutcome(model.OutcomeInconclusive)
	hasDetails := candidate.Title != "" || len(candidate.Tracks) > 0
	return candidate.IsSelectable() && candidate.Warning == "" && isConclusive && hasDetails
}

// NeedsTitle reports whether the user must give a title to import the candidate.
func (candidate Candidate) NeedsTitle() bool {
	return candidate.ExistingRelease == nil && candidate.Title == ""
}

// NeedsDate reports whether the user must give the original date to import the candidate.
func (candidate Candidate) NeedsDate() bool {
	return candidate.ExistingRelease == nil && candidate.GetDate() == ""
}

// GetPreview returns what catalogImport found and, once it is done, each candidate's result.
func (service *Service) GetPreview(ctx context.Context, catalogImport model.CatalogImport) (Preview, error) {
	items, err := service.deps.Store.ListImportItems(ctx, catalogImport.ID)
	if err != nil {
		return Preview{}, err
	}
	releases, err := service.deps.Store.ListCatalog(ctx, catalogImport.ArtistID)
	if err != nil {
		return Preview{}, err
	}
	return buildPreview(items, releases), nil
}

func buildPreview(items []model.ImportItem, releases []model.Release) Preview {
	releasesByUPC := map[model.UPC]*model.Release{}
	isOnRelease := map[model.ISRC]bool{}
	for _, release := range releases {
		releasesByUPC[release.UPC] = &release
		for _, track := range release.Tracks {
			isOnRelease[track.ISRC] = true
		}
	}

	var candidates []Candidate
	releaseItems, recordingItems := lo.FilterReject(items, func(item model.ImportItem, _ int) bool { return item.UPC != "" })
	for _, item := range releaseItems {
		candidates = append(candidates, Candidate{ImportItem: item, ExistingRelease: releasesByUPC[item.UPC]})
		for _, track := range item.Tracks {
			isOnRelease[track.ISRC] = true
		}
	}
	markDuplicates(candidates, releases)
	slices.SortStableFunc(candidates, compareByDate)

	return Preview{
		Candidates:             candidates,
		UnidentifiedRecordings: slices.DeleteFunc(recordingItems, func(item model.ImportItem) bool { return isOnRelease[item.Tracks[0].ISRC] }),
	}
}

// markDuplicates warns about further UPCs of one release, such as TIDAL's edition
// for each audio quality. The UPC that most platforms know counts as the original.
func markDuplicates(candidates []Candidate, releases []model.Release) {
	seenKeys := map[string]bool{}
	for _, release := range releases {
		seenKeys[getContentKey(release.Title, release.Recordings())] = true
	}
	slices.SortStableFunc(candidates, func(a, b Candidate) int {
		return len(b.ListPlatforms(model.OutcomeFound)) - len(a.ListPlatforms(model.OutcomeFound))
	})
	for index, candidate := range candidates {
		if candidate.ExistingRelease != nil || candidate.Warning != "" || len(listISRCs(candidate.Tracks)) == 0 {
			continue
		}
		key := getContentKey(candidate.Title, candidate.Tracks)
		if seenKeys[key] {
			candidates[index].Warning = model.WarningDuplicate
		}
		seenKeys[key] = true
	}
}

func getContentKey(title string, tracks []model.Recording) string {
	return fmt.Sprint(model.NormalizeText(title), slices.Sorted(slices.Values(listISRCs(tracks))))
}

func compareByDate(a, b Candidate) int {
	const latestDate = "9999"
	return cmp.Compare(cmp.Or(b.GetDate(), latestDate), cmp.Or(a.GetDate(), latestDate))
}
