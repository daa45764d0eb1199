package catalogimport

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

func TestRun_ProcessesImportInTheBackground(t *testing.T) {
	f := newFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	result := lo.Async(func() error { return f.service.Run(ctx) })

	importID := lo.Must(f.service.StartUPCListImport(t.Context(), f.Artist, unpublishedUPC))

	assert.Eventually(t, func() bool {
		return lo.Must(f.Store.GetCatalogImport(t.Context(), f.Account.ID, importID)).State == model.ImportPreview
	}, time.Minute, 20*time.Millisecond)
	cancel()
	require.NoError(t, <-result)
}

func TestProcessClaim_AdvancesProgressByOneStep(t *testing.T) {
	f := newFixture(t)
	upcs := lo.Times(7, func(index int) string { return string(f.PublishRelease(index, 1).UPC) })
	lo.Must(f.service.StartUPCListImport(t.Context(), f.Artist, strings.Join(upcs, "\n")))
	claimed := f.claimImport(t)

	require.NoError(t, f.service.processClaim(t.Context(), claimed))

	assert.Equal(t, model.ImportProgress{DoneCount: 5, TotalCount: 7}, lo.Must(f.Store.GetImportProgress(t.Context(), claimed)))
}

func TestProcessDueImports_ResumesAbandonedImportAfterItsLease(t *testing.T) {
	f := newFixture(t)
	importID := lo.Must(f.service.StartUPCListImport(t.Context(), f.Artist, unpublishedUPC))
	f.claimImport(t)
	require.Equal(t, model.ImportLookingUp, f.processImport(t, importID).State)

	f.AdvanceClock(leaseDuration)

	assert.Equal(t, model.ImportPreview, f.processImport(t, importID).State)
}

func TestProcessDueImports_FailsImportAfterFiveAbandonedAttempts(t *testing.T) {
	f := newFixture(t)
	importID := lo.Must(f.service.StartUPCListImport(t.Context(), f.Artist, unpublishedUPC))

	f.abandonAttempts(t, 5)

	assert.Equal(t, model.ImportFailed, f.processImport(t, importID).State)
}

func TestProcessDueImports_DeletesCoversOfFailedImport(t *testing.T) {
	f := newFixture(t)
	catalogImport := f.lookUpUPC(t, f.PublishRelease(1, 1).UPC)
	require.NoError(t, f.service.Confirm(t.Context(), catalogImport, f.selectAll(t, catalogImport, ItemInput{})))
	require.NoError(t, f.service.processClaim(t.Context(), f.claimImport(t)))
	require.Len(t, f.Storage.ListKeys(), 1)
	f.abandonAttempts(t, 5)

	require.Equal(t, model.ImportFailed, f.processImport(t, catalogImport.ID).State)

	assert.Empty(t, f.Storage.ListKeys())
}

func TestPrepareItems_DeletesCoversWhoseKeysWereNotStored(t *testing.T) {
	f := newFixture(t)
	catalogImport := f.lookUpUPC(t, f.PublishRelease(1, 1).UPC)
	items := lo.Must(f.Store.ListImportItems(t.Context(), catalogImport.ID))
	require.NoError(t, f.Catalog.RemoveArtist(t.Context(), f.Artist))

	require.Error(t, f.service.prepareItems(t.Context(), f.Artist, items))

	assert.Empty(t, f.Storage.ListKeys())
}

func TestPruneImports_DeletesImportsOlderThanSevenDays(t *testing.T) {
	f := newFixture(t)
	oldImport := f.lookUpUPC(t, unpublishedUPC)
	f.AdvanceClock(time.Hour)
	recentImport := f.lookUpUPC(t, unpublishedUPC)
	f.AdvanceClock(7 * 24 * time.Hour)

	require.NoError(t, f.service.PruneImports(t.Context()))

	_, oldErr := f.Store.GetCatalogImport(t.Context(), f.Account.ID, oldImport.ID)
	_, recentErr := f.Store.GetCatalogImport(t.Context(), f.Account.ID, recentImport.ID)
	assert.ErrorIs(t, oldErr, model.ErrNotFound)
	assert.NoError(t, recentErr)
}

func (f fixture) claimImport(t *testing.T) model.CatalogImport {
	t.Helper()
	claimed, err := f.Store.ClaimCatalogImport(t.Context(), f.Now(), f.Now().Add(leaseDuration))
	require.NoError(t, err)
	require.NotNil(t, claimed)
	return *claimed
}

func (f fixture) abandonAttempts(t *testing.T, attemptCount int) {
	t.Helper()
	for range attemptCount {
		f.claimImport(t)
		f.AdvanceClock(leaseDuration)
	}
}
