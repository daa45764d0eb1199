package api_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

const (
	tracksPerRelease = 10
	alertsPerRelease = 5
)

// insertCatalog gives an artist releases with open alerts, each in a group of its own.
func (f *fixture) insertCatalog(artistID string, releaseCount int) []model.Release {
	releases := lo.Times(releaseCount, func(index int) model.Release {
		return storetest.BuildRelease(artistID, fmt.Sprintf("Release %d", index), tracksPerRelease)
	})
	require.NoError(f.t, f.database.CreateReleases(f.t.Context(), releases))
	alerts := lo.CrossJoinBy2(releases, model.AllPlatforms[:alertsPerRelease], func(release model.Release, platform model.PlatformCode) model.Alert {
		f.advanceClock(time.Millisecond)
		return storetest.BuildTakedownAlert(release, platform, f.getTime())
	})
	storetest.CreateAlerts(f.t, f.database, f.account.ID, alerts...)
	return releases
}

func (f *fixture) insertArtists(artistCount, releaseCount int) {
	for index := range artistCount {
		f.insertCatalog(storetest.CreateArtist(f.t, f.database, f.account.ID, fmt.Sprintf("Artist %d", index)).ID, releaseCount)
	}
}

func (f *fixture) countStatementsByOperation(ids resourceIDs) map[string]int {
	return lo.SliceToMap(listReadOperations(), func(op operation) (string, int) {
		path, _ := f.buildRequest(op, ids)
		return op.path, f.statements.CountStatements(func() { f.get(path).requireSuccess() })
	})
}

func TestReadOperations_StatementCountDoesNotGrowWithRows(t *testing.T) {
	f := newFixture(t)
	ids := f.createResources()
	expected := f.countStatementsByOperation(ids)
	require.Equal(t, 2, expected["/workspace"])

	f.insertArtists(3, 2)
	for _, release := range f.insertCatalog(f.artist.ID, 5) {
		f.createReport(object{"releaseIds": []string{release.ID}})
		f.createMove(release.ID)
		f.registerPasskey()
		f.insertPushMessage()
	}

	assert.Equal(t, expected, f.countStatementsByOperation(ids))
}
