package catalogimport

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/catalog/catalogtest"
	"stillspin.app/server/internal/model"
)

func TestLookup_CompletesSalesReportsTrackList(t *testing.T) {
	f := newFixture(t)
	delivery := f.PublishRelease(1, 3)

	f.saveDefaults(t, f.lookUpFile(t, "Sale Month,Title,ISRC,UPC", "2026-11,Song 1.2,QZG000001002,"+string(delivery.UPC)))

	assert.Equal(t, []model.Recording{
		{Title: "Song 1.1", ISRC: "QZG000001001"}, {Title: "Song 1.2", ISRC: "QZG000001002"}, {Title: "Song 1.3", ISRC: "QZG000001003"},
	}, f.ListReleases(t)[0].Recordings())
}

func TestLookup_FindsOneReleaseForRecordingsWithoutUPC(t *testing.T) {
	f := newFixture(t)
	f.PublishRelease(1, 2)

	f.saveDefaults(t, f.lookUpFile(t, "Title,ISRC,UPC", "Song 1.1,QZG000001001,", "Song 1.2,QZG000001002,"))

	assert.Equal(t, []string{"Release 1"}, f.ListReleaseTitles(t))
}

func TestLookup_ReportsRowOfUnknownRecording(t *testing.T) {
	f := newFixture(t)

	preview := f.getPreview(t, f.lookUpFile(t, "Title,ISRC,UPC", "Lost,USABC2600001,"))

	require.Len(t, preview.UnidentifiedRecordings, 1)
	assert.Equal(t, 2, preview.UnidentifiedRecordings[0].RowNumber)
}

func TestLookup_ChoosesOriginalDate(t *testing.T) {
	type dates = map[model.PlatformCode]model.ReleaseDate
	tests := []struct {
		name          string
		fileDate      string
		platformDates dates
		expected      model.ReleaseDate
	}{
		{"file before platforms", "2022-06-30", dates{"spotify": "2020-01-01"}, "2022-06-30"},
		{"earliest platform", "", dates{"spotify": "2021-05-01", "tidal": "2020-01-01", "deezer": "2019-01-01"}, "2020-01-01"},
		{"day before its year", "", dates{"spotify": "2021", "tidal": "2021-05-01"}, "2021-05-01"},
		{"none from Deezer alone", "", dates{"deezer": "2019-01-01"}, ""},
	}
	f := newFixture(t)
	for index, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			delivery := fakeplatform.GenerateRelease(catalogtest.ArtistName, index, 1)
			for code, date := range test.platformDates {
				delivery.Date = date
				f.Platforms.Publish(delivery, code)
			}

			preview := f.getPreview(t, f.lookUpFile(t, "UPC,Original Release Date", string(delivery.UPC)+","+test.fileDate))

			assert.Equal(t, test.expected, preview.Candidates[0].GetDate())
		})
	}
}

func TestLookup_TellsUnreachablePlatformFromAbsence(t *testing.T) {
	f := newFixture(t)
	f.Platforms.SetFault(model.PlatformTidal, fakeplatform.FaultServerError)

	candidate := f.getPreview(t, f.lookUpFile(t, "UPC,Release Title", unpublishedUPC+",Gone")).Candidates[0]

	expected := map[model.PlatformCode]model.Outcome{"spotify": "absent", "apple_music": "absent", "deezer": "absent", "tidal": "inconclusive"}
	assert.Equal(t, expected, candidate.Outcomes)
	assert.False(t, candidate.IsSelectedByDefault())
}

func TestLookup_WarnsAboutOtherArtistInLabelFile(t *testing.T) {
	f := newFixture(t)

	catalogImport := f.lookUpFile(t, "UPC,Release Title,Artist", "036000291452,Ours,harbor lanterns & Guest", "4006381333931,Theirs,Velvet Atlas")

	assert.Equal(t, map[string]model.ImportWarning{"Ours": "", "Theirs": "other_artist"}, f.getWarningsByTitle(t, catalogImport))
}

func TestLookup_SelectsBestKnownUPCOfDuplicates(t *testing.T) {
	f := newFixture(t)
	original := f.PublishRelease(1, 2)
	variant := original
	variant.UPC = unpublishedUPC
	f.Platforms.Publish(variant, model.PlatformTidal)

	f.saveDefaults(t, f.lookUpFile(t, "UPC", unpublishedUPC, string(original.UPC)))

	releases := f.ListReleases(t)
	require.Len(t, releases, 1)
	assert.Equal(t, original.UPC, releases[0].UPC)
}
