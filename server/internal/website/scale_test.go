package website_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func TestPages_StatementCountDoesNotGrowWithRows(t *testing.T) {
	f := newFixture(t)
	expected := f.countStatementsByPage(t, f.insertRows(t, 1))

	actual := f.countStatementsByPage(t, f.insertRows(t, 4))

	assert.Equal(t, expected, actual)
}

// insertRows adds rowCount rows to every list, and returns the path of each page that reads one.
func (f *fixture) insertRows(t *testing.T, rowCount int) map[string]string {
	t.Helper()
	groupID := model.NewID()
	var alerts []model.Alert
	var upcs []string
	for range rowCount {
		f.createArtistWithAlert(t, "Other", model.SeverityHigh)
		release := storetest.CreateRelease(t, f.Store, f.Artist.ID, "Tide", rowCount)
		alert := storetest.BuildTakedownAlert(release, model.PlatformDeezer, f.Now())
		alert.GroupID = groupID
		alerts = append(alerts, alert)
		upcs = append(upcs, string(release.UPC), string(storetest.BuildRelease(f.Artist.ID, "Unsaved", 0).UPC))
	}
	storetest.CreateAlerts(t, f.Store, f.Account.ID, alerts...)
	return map[string]string{
		"setup":          "/web/setup",
		"artists":        "/web/artists",
		"artist":         f.artistPath,
		"releases":       "/web/releases",
		"release search": f.artistPath + "/releases?q=tide",
		"release":        "/web/releases/" + *alerts[0].ReleaseID,
		"alerts":         "/web/alerts",
		"alert":          "/web/alerts/" + groupID,
		"import form":    "/web/import",
		"import preview": f.previewUPCs(t, strings.Join(upcs, "\n")).path,
	}
}

func (f *fixture) countStatementsByPage(t *testing.T, paths map[string]string) map[string]int {
	t.Helper()
	counts := map[string]int{}
	for name, path := range paths {
		counts[name] = f.Counter.CountStatements(func() { require.Equal(t, http.StatusOK, f.openPage(t, path).status, path) })
		require.Positive(t, counts[name], path)
	}
	return counts
}
