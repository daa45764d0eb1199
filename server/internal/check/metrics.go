package check

import (
	"context"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

var lagBucketSeconds = []float64{0.1, 0.5, 2, 10, 60, 300, 900, 3600}

type metrics struct {
	lag        *prometheus.HistogramVec
	lookups    *prometheus.CounterVec
	queueDepth *prometheus.GaugeVec
	incidents  *prometheus.CounterVec
}

func newMetrics(registerer prometheus.Registerer) metrics {
	factory := promauto.With(registerer)
	return metrics{
		lag: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "stillspin_check_lag_seconds",
			Help:    "Time from queueing a check to the start of one of its platforms.",
			Buckets: lagBucketSeconds,
		}, []string{"platform", "requested_by"}),
		lookups: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "stillspin_lookups_total",
			Help: "Release lookups by outcome and, when inconclusive, by reason.",
		}, []string{"platform", "outcome", "reason"}),
		queueDepth: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "stillspin_check_queue_depth",
			Help: "Checks that wait for a worker on the platform.",
		}, []string{"platform"}),
		incidents: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "stillspin_platform_incident_checks_total",
			Help: "Checks whose absences were discarded as a platform-wide incident.",
		}, []string{"platform"}),
	}
}

func (m metrics) countLookups(code model.PlatformCode, observation model.Observation) {
	for _, lookup := range observation.Lookups {
		m.lookups.WithLabelValues(string(code), string(lookup.Outcome), string(lo.FromPtr(lookup.Failure).Reason)).Inc()
	}
}

func (s *Service) measureQueueDepths(ctx context.Context) error {
	depths, err := s.store.ListQueueDepths(ctx)
	if err != nil {
		return err
	}
	depthsByPlatform := lo.KeyBy(depths, func(depth store.QueueDepth) model.PlatformCode { return depth.Platform })
	for _, code := range model.AllPlatforms {
		s.metrics.queueDepth.WithLabelValues(string(code)).Set(float64(depthsByPlatform[code].QueuedCount))
	}
	return nil
}
