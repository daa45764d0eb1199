package catalogimport

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/catalogfile"
	"stillspin.app/server/internal/model"
)

func TestStartFileImport_ReplacesImplausibleDateWithThePlatforms(t *testing.T) {
	f := newFixture(t)
	delivery := f.PublishRelease(1, 1)

	catalogImport := f.lookUpFile(t, "UPC,Original Release Date", string(delivery.UPC)+",2042-03-15")

	assert.Equal(t, delivery.Date, f.getPreview(t, catalogImport).Candidates[0].GetDate())
	assert.Equal(t, []string{"Row 2: The year in 2042-03-15 doesn’t look right, so we left that date out."}, catalogImport.RowErrors)
}

func TestSelectFileItems_KeepsTheFirstHundredOfOtherArtists(t *testing.T) {
	releases := slices.Repeat([]catalogfile.Release{{ArtistName: "Velvet Atlas"}}, 103)
	releases = append(releases, catalogfile.Release{ArtistName: "Harbor Lanterns"})

	items, omittedCount, err := selectFileItems(catalogfile.Catalog{Releases: releases}, "Harbor Lanterns", FieldFile)

	require.NoError(t, err)
	counts := lo.CountValuesBy(items, func(item model.ImportItem) string { return item.ArtistName })
	assert.Equal(t, map[string]int{"Harbor Lanterns": 1, "Velvet Atlas": 100}, counts)
	assert.Equal(t, 3, omittedCount)
}

func TestStartUPCListImport_RejectsUnusableList(t *testing.T) {
	f := newFixture(t)
	manyUPCs := lo.Times(2001, func(index int) string { return model.AppendCheckDigit(fmt.Sprintf("19871%06d", index)) })
	tests := map[string]string{
		"upcs: Paste at least one UPC.":            " \n",
		"upcs: We found nothing to import. Line 1": "8.10122E+11",
		"upcs: That’s more than 2,000 releases.":   strings.Join(manyUPCs, "\n"),
	}
	for expected, text := range tests {
		t.Run(expected, func(t *testing.T) {
			_, err := f.service.StartUPCListImport(t.Context(), f.Artist, text)

			assert.ErrorContains(t, err, expected)
		})
	}
}
