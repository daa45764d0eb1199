package catalogimport

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

func TestSave_CopiesCover(t *testing.T) {
	f := newFixture(t)

	f.saveDefaults(t, f.lookUpUPC(t, f.PublishRelease(1, 1).UPC))

	assert.Equal(t, []string{f.ListReleases(t)[0].CoverKey}, f.Storage.ListKeys())
}

func TestSave_ImportsReleaseWhoseCoverIsRefused(t *testing.T) {
	f := newFixture(t)
	delivery := f.PublishRelease(1, 1)
	delivery.CoverURL = "https://images.example/cover.png"
	f.Platforms.Publish(delivery)

	f.saveDefaults(t, f.lookUpUPC(t, delivery.UPC))

	assert.Equal(t, []string{"Release 1"}, f.ListReleaseTitles(t))
}

func TestSave_StartsFirstCheck(t *testing.T) {
	f := newFixture(t)

	f.saveDefaults(t, f.lookUpUPC(t, f.PublishRelease(1, 1).UPC))

	assert.NotNil(t, f.GetArtistSummary(t).CheckingSince)
}

func TestSave_FutureDateAwaitsLaunch(t *testing.T) {
	f := newFixture(t)

	f.saveDefaults(t, f.lookUpFile(t, "UPC,Release Title,Original Release Date", unpublishedUPC+",Next,2027-03-01"))

	assert.True(t, f.ListReleases(t)[0].IsAwaitingLaunch)
}

func TestSave_UnknownReleaseUsesFileDataAndTypedValues(t *testing.T) {
	f := newFixture(t)
	catalogImport := f.lookUpFile(t, "Sale Month,Title,ISRC,UPC", "2026-11,Undertow,USABC2600001,"+unpublishedUPC)

	f.saveSelection(t, catalogImport, f.selectAll(t, catalogImport, ItemInput{Title: "Gone", OriginalDate: "2021-05-01"}))

	release := f.ListReleases(t)[0]
	assert.Equal(t, "Gone", release.Title)
	assert.Equal(t, model.ReleaseDate("2021-05-01"), release.OriginalDate)
	assert.Equal(t, []model.Recording{{Title: "Undertow", ISRC: "USABC2600001"}}, release.Recordings())
}

func TestSave_OverlappingImportsCreateOneReleaseAndCover(t *testing.T) {
	f := newFixture(t)
	upc := f.PublishRelease(1, 1).UPC
	for _, catalogImport := range []model.CatalogImport{f.lookUpUPC(t, upc), f.lookUpUPC(t, upc)} {
		require.NoError(t, f.service.Confirm(t.Context(), catalogImport, f.selectAll(t, catalogImport, ItemInput{})))
	}

	require.NoError(t, f.service.ProcessDueImports(t.Context()))

	assert.Equal(t, []string{"Release 1"}, f.ListReleaseTitles(t))
	assert.Equal(t, []string{f.ListReleases(t)[0].CoverKey}, f.Storage.ListKeys())
}

func TestSave_AddsMissingTracksAndKeepsCorrections(t *testing.T) {
	f := newFixture(t)
	delivery := f.PublishRelease(1, 3)
	delivery.Title, delivery.Tracks = "Corrected", delivery.Tracks[:1]
	f.CreateRelease(t, delivery)

	f.saveDefaults(t, f.lookUpUPC(t, delivery.UPC))

	assert.Equal(t, []string{"Corrected"}, f.ListReleaseTitles(t))
	assert.Len(t, f.ListReleases(t)[0].Tracks, 3)
}

func TestSave_AsksUnreachablePlatformsAgain(t *testing.T) {
	f := newFixture(t)
	catalogImport := f.lookUpOneTrackDuringOutage(t)
	f.Platforms.SetFault(fakeplatform.AllPlatforms, fakeplatform.FaultNone)

	f.saveSelection(t, catalogImport, f.selectAll(t, catalogImport, ItemInput{OriginalDate: "2021-05-01"}))

	assert.Len(t, f.ListReleases(t)[0].Tracks, 3)
}

func TestSave_SkipsReleaseWhileNoPlatformAnswers(t *testing.T) {
	f := newFixture(t)
	catalogImport := f.lookUpOneTrackDuringOutage(t)

	f.saveSelection(t, catalogImport, f.selectAll(t, catalogImport, ItemInput{OriginalDate: "2021-05-01"}))

	assert.Empty(t, f.ListReleases(t))
	assert.Equal(t, model.ResultUnverified, f.getPreview(t, catalogImport).Candidates[0].Result)
}

func TestConfirm_RequiresMissingDate(t *testing.T) {
	f := newFixture(t)
	catalogImport := f.lookUpFile(t, "UPC,Release Title", unpublishedUPC+",Gone")

	err := f.service.Confirm(t.Context(), catalogImport, f.selectAll(t, catalogImport, ItemInput{}))

	assert.ErrorContains(t, err, "Enter the date it was first released.")
}

func TestConfirm_RefusesSecondConfirmation(t *testing.T) {
	f := newFixture(t)
	catalogImport := f.lookUpUPC(t, f.PublishRelease(1, 1).UPC)
	selection := f.selectAll(t, catalogImport, ItemInput{})
	require.NoError(t, f.service.Confirm(t.Context(), catalogImport, selection))

	assert.ErrorIs(t, f.service.Confirm(t.Context(), catalogImport, selection), model.ErrInvalidState)
}

// lookUpOneTrackDuringOutage reads a file that lists one of a published release's three tracks.
func (f fixture) lookUpOneTrackDuringOutage(t *testing.T) model.CatalogImport {
	t.Helper()
	upc := f.PublishRelease(1, 3).UPC
	f.Platforms.SetFault(fakeplatform.AllPlatforms, fakeplatform.FaultHTMLBody)
	return f.lookUpFile(t, "Release Title,Track Title,ISRC,UPC", "Release 1,Song 1.1,QZG000001001,"+string(upc))
}
