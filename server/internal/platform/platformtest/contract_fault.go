package platformtest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeplatform/wire"
	"stillspin.app/server/internal/model"
)

// hangTimeout applies only where no response is expected, so a slow machine cannot fail the test.
const hangTimeout = 10 * time.Millisecond

const credentialPattern = wire.ClientSecret + "|" + wire.APIKey + "|" + wire.RefreshToken + "|" + wire.AccessToken

var acceptedReasonsByFault = map[fakeplatform.Fault][]model.UnknownReason{
	fakeplatform.FaultUnauthorized: {model.ReasonCredentialsRejected},
	fakeplatform.FaultRateLimit:    {model.ReasonRateLimited},
	fakeplatform.FaultServerError:  {model.ReasonUnavailable},
	fakeplatform.FaultHang:         {model.ReasonTimeout},
	fakeplatform.FaultHTMLBody:     {model.ReasonInvalidResponse},
	fakeplatform.FaultEmptyObject:  {model.ReasonInvalidResponse},
	fakeplatform.FaultErrorBody:    {model.ReasonInvalidResponse, model.ReasonUnavailable},
}

func (contract contract) testFaults(t *testing.T) {
	for fault, acceptedReasons := range acceptedReasonsByFault {
		t.Run(string(fault), func(t *testing.T) {
			t.Parallel()
			contract.testFault(t, fault, acceptedReasons)
		})
	}
}

// testFault checks a stored release, a new release and the scan together.
func (contract contract) testFault(t *testing.T, fault fakeplatform.Fault, acceptedReasons []model.UnknownReason) {
	fixture := NewFixture(t, contract.code)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(2), fixture.PublishRelease(2))
	request.Releases[1].StoredEdition = nil
	request.ScanProfile = true
	if fault == fakeplatform.FaultHang {
		fixture.Options.RequestTimeout = hangTimeout
		fixture.RebuildClient()
	}
	fixture.Platforms.SetFault(contract.code, fault)

	observation := fixture.Observe(request)

	for _, query := range request.Releases {
		failure := RequireInconclusive(t, observation.Lookups[query.ReleaseID])
		assert.Contains(t, acceptedReasons, failure.Reason, failure.Detail)
		assert.NotRegexp(t, credentialPattern, failure.Detail)
	}
	assert.NotNil(t, observation.ProfileScan.Failure)
}
