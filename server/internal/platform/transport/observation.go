package transport

import (
	"cmp"
	"context"
	"errors"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

// ErrNamesRequired means that a query has only a UPC, which the platform cannot search for.
var ErrNamesRequired = NewError(model.ReasonUnverifiable, "lookup needs the artist's name and the release's title")

// NewMissingProfileError reports that one of the artist's profile IDs is unknown to the platform.
func NewMissingProfileError(profileID string) error {
	return NewError(model.ReasonProfileRequired, "profile %s does not exist", profileID)
}

// ValidateEmptyProfiles is called when the artist's profiles list nothing. It returns an
// error if a lookup found an edition on one of them, which shows that the lists are incomplete.
func ValidateEmptyProfiles(profileIDs []string, lookups map[string]model.Lookup) error {
	for _, lookup := range lookups {
		if lookup.Edition != nil && lo.Some(lookup.Edition.ProfileIDs(), profileIDs) {
			return NewError(model.ReasonInvalidResponse, "profile lists nothing, although edition %s credits it", lookup.Edition.ID)
		}
	}
	return nil
}

// GetReason classifies any adapter error. It returns "" for nil.
func GetReason(err error) model.UnknownReason {
	switch {
	case err == nil:
		return ""
	case errors.Is(err, context.DeadlineExceeded):
		return model.ReasonTimeout
	default:
		return cmp.Or(asError(err).Reason, model.ReasonUnavailable)
	}
}

// ToFailure converts any adapter error to a Failure. It returns nil for nil.
func ToFailure(err error) *model.Failure {
	if err == nil {
		return nil
	}
	return &model.Failure{Reason: GetReason(err), Detail: err.Error()}
}

// NewInconclusiveLookup returns the result of a lookup that failed with err.
func NewInconclusiveLookup(err error) model.Lookup {
	return model.Lookup{Outcome: model.OutcomeInconclusive, Failure: ToFailure(err)}
}

// NewFailedObservation returns the result of a request that failed as a whole with err.
func NewFailedObservation(request platform.Request, err error) model.Observation {
	observation := model.Observation{Lookups: map[string]model.Lookup{}}
	for _, query := range request.Releases {
		observation.Lookups[query.ReleaseID] = NewInconclusiveLookup(err)
	}
	if request.HasProfileToScan() {
		observation.ProfileScan = &model.ProfileScan{Failure: ToFailure(err)}
	}
	return observation
}
