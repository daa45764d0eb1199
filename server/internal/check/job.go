package check

import (
	"context"
	"errors"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

// maxAttemptCount stops a job whose result cannot be committed from using up the platform's quota.
const maxAttemptCount = 5

// Lookups that an observation's timeout cuts off are inconclusive, and the others count.
var observationTimeouts = map[model.CheckRequester]time.Duration{
	model.RequestedByUser:     2 * time.Minute,
	model.RequestedBySchedule: 15 * time.Minute,
}

// errMarketChanged means that an observation describes a market that the artist has left.
var errMarketChanged = errors.New("market changed during the observation")

// jobResult is what one job has to commit. A job that had nothing to look up has an empty request.
type jobResult struct {
	check       model.Check
	platform    model.PlatformCode
	request     platform.Request
	observation model.Observation
	observedAt  time.Time
	isDeferred  bool
}

// runJob observes one platform and commits the result. It succeeds without a change
// when another attempt has committed, or when the check was deleted with its artist.
func (s *Service) runJob(ctx context.Context, job job) error {
	check, err := s.store.StartCheckPlatform(ctx, job.CheckID, job.Platform, s.now().Add(leaseDuration))
	if err == nil {
		s.metrics.lag.WithLabelValues(string(job.Platform), string(check.RequestedBy)).Observe(s.now().Sub(check.StartedAt).Seconds())
		err = s.observeAndCommit(ctx, check, job)
	}
	if errors.Is(err, model.ErrNotFound) {
		return nil
	}
	return err
}

func (s *Service) observeAndCommit(ctx context.Context, check model.Check, job job) error {
	ctx, stopRenewal := context.WithCancel(ctx)
	defer stopRenewal()
	go s.renewLease(ctx, job)
	for {
		result, err := s.observe(ctx, check, job)
		if err != nil {
			return err
		}
		if err := s.commit(ctx, result); !errors.Is(err, errMarketChanged) {
			return err
		}
	}
}

// observe holds no lock and no connection while it waits for the platform.
func (s *Service) observe(ctx context.Context, check model.Check, job job) (jobResult, error) {
	result := jobResult{check: check, platform: job.Platform, observedAt: s.now()}
	artist, isAllowed, err := s.loadCheckedArtist(ctx, check, job.Platform)
	if err != nil || !isAllowed {
		return result, err
	}
	releaseID := check.ReleaseID
	if client, isConfigured := s.clients[job.Platform]; isConfigured && !client.Capabilities().HasUPC {
		// Without UPCs, only the whole catalog tells this release's edition from another release's.
		releaseID = nil
	}
	state, err := loadPlatformState(ctx, s.store, artist, releaseID, job.Platform)
	if err != nil {
		return result, err
	}
	if check.IsFull() && !job.ignoresQuota {
		if result.isDeferred, err = s.isDeferred(ctx, state); err != nil || result.isDeferred {
			return result, err
		}
	}
	if request := buildRequest(state, check); len(request.Releases) > 0 {
		result.request = request
		result.observation = s.callPlatform(ctx, job, request, observationTimeouts[check.RequestedBy])
	}
	return result, nil
}

// loadCheckedArtist also reports whether the check is still allowed, since settings can change while it is queued.
func (s *Service) loadCheckedArtist(ctx context.Context, check model.Check, code model.PlatformCode) (model.Artist, bool, error) {
	artist, err := s.store.GetCheckedArtist(ctx, check)
	if err != nil || !artist.IsMonitoredOn(code) {
		return artist, false, err
	}
	if check.RequestedBy == model.RequestedByUser {
		return artist, true, nil
	}
	isScheduled, err := s.store.IsArtistScheduled(ctx, artist.ID, s.now())
	return artist, isScheduled, err
}

func (s *Service) callPlatform(ctx context.Context, job job, request platform.Request, timeout time.Duration) model.Observation {
	client, isConfigured := s.clients[job.Platform]
	if !isConfigured {
		return newInconclusiveObservation(request, model.ReasonNotConfigured)
	}
	if job.EarlierAttemptCount >= maxAttemptCount {
		return newInconclusiveObservation(request, model.ReasonUnavailable)
	}
	observationCtx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	observation := client.Observe(observationCtx, request)

	s.metrics.countLookups(job.Platform, observation)
	if failure := findMainFailure(observation); failure.Reason != "" && failure.Reason != model.ReasonProfileRequired {
		s.log.WarnContext(ctx, "lookups were inconclusive", "platform", job.Platform, "reason", failure.Reason, "detail", failure.Detail)
	}
	return observation
}

func newInconclusiveObservation(request platform.Request, reason model.UnknownReason) model.Observation {
	lookup := model.Lookup{Outcome: model.OutcomeInconclusive, Failure: &model.Failure{Reason: reason}}
	return model.Observation{
		Lookups: lo.SliceToMap(request.Releases, func(query platform.ReleaseQuery) (string, model.Lookup) { return query.ReleaseID, lookup }),
	}
}

// findMainFailure returns a failure with the most frequent reason, or the zero value.
func findMainFailure(observation model.Observation) model.Failure {
	failures := lo.FilterMapToSlice(observation.Lookups, func(_ string, lookup model.Lookup) (model.Failure, bool) {
		return lo.FromPtr(lookup.Failure), lookup.Failure != nil
	})
	counts := lo.CountValuesBy(failures, func(failure model.Failure) model.UnknownReason { return failure.Reason })
	return lo.MaxBy(failures, func(a, b model.Failure) bool { return counts[a.Reason] > counts[b.Reason] })
}
