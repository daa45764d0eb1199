package app

import (
	"context"
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// ServeMetrics serves GET /metrics until ctx ends. It has its own listener, so that
// the public port does not expose it. Without METRICS_ADDRESS it returns at once.
func (app *App) ServeMetrics(ctx context.Context) error {
	if app.settings.MetricsAddress == "" {
		return nil
	}
	listener, err := Listen(ctx, app.settings.MetricsAddress, "METRICS_ADDRESS")
	if err != nil {
		return err
	}
	routes := http.NewServeMux()
	routes.Handle("GET /metrics", promhttp.HandlerFor(app.metrics, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
	return ServeHandler(ctx, listener, routes)
}

func newMetricsRegistry() *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	return registry
}
