package platformtest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
)

func (contract contract) testNoOtherEdition(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	request := fixture.NewMoveRequest(fixture.PublishRelease(2))
	fixture.PublishRelease(2)

	lookup := fixture.LookUp(request)

	assert.Empty(t, lookup.OtherEditions)
	assert.True(t, lookup.IsEditionSearchComplete)
}

func (contract contract) testOtherEditions(t *testing.T) {
	for _, scenario := range []fakeplatform.Scenario{fakeplatform.ScenarioMoveMatch, fakeplatform.ScenarioMoveMismatch} {
		t.Run(string(scenario), func(t *testing.T) {
			fixture := NewFixture(t, contract.code)
			release := fixture.PublishRelease(2)
			request := fixture.NewMoveRequest(release)
			storedID := request.Releases[0].StoredEdition.ID
			fixture.Apply(scenario, release)

			lookup := fixture.LookUp(request)

			assert.Equal(t, storedID, RequireFound(t, lookup).ID)
			require.Equal(t, []string{"Release 1"}, ListTitles(lookup.OtherEditions))
			assert.NotEqual(t, storedID, lookup.OtherEditions[0].ID)
			assert.True(t, lookup.IsEditionSearchComplete)
		})
	}
}

func (contract contract) testOldEditionRemoved(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fixture.PublishRelease(2)
	request := fixture.NewMoveRequest(release)
	fixture.Apply(fakeplatform.ScenarioMoveMatch, release)
	newEditions := fixture.LookUp(request).OtherEditions
	require.Len(t, newEditions, 1)
	fixture.Apply(fakeplatform.ScenarioMoveOldRemoved, release)

	lookup := fixture.LookUp(request)

	assert.Equal(t, newEditions[0].ID, RequireFound(t, lookup).ID)
	assert.Empty(t, lookup.OtherEditions)
}
