package check_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
)

func scrapeMetrics(f *checktest.Fixture) string {
	return assert.HTTPBody(promhttp.HandlerFor(f.Metrics, promhttp.HandlerOpts{}).ServeHTTP, http.MethodGet, "/metrics", nil)
}

func TestMetrics_CountLookupsAndLagPerPlatform(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformTidal)
	f.Platforms.SetFault(model.PlatformTidal, fakeplatform.FaultServerError)

	f.RunChecks(1)

	metrics := scrapeMetrics(f)
	assert.Contains(t, metrics, `stillspin_lookups_total{outcome="found",platform="tidal",reason=""} 1`)
	assert.Contains(t, metrics, `stillspin_lookups_total{outcome="inconclusive",platform="tidal",reason="unavailable"} 1`)
	assert.Contains(t, metrics, `stillspin_check_lag_seconds_count{platform="tidal",requested_by="schedule"} 2`)
}

func TestMetrics_ReportQueueDepth(t *testing.T) {
	t.Parallel()
	f := checktest.NewFixture(t)
	requestCheck(t, f, f.AddRelease(1))

	startScheduler(t, f)

	f.WaitUntil(func() bool {
		return strings.Contains(scrapeMetrics(f), `stillspin_check_queue_depth{platform="tidal"} 1`)
	})
}
