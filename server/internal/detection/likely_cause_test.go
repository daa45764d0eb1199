package detection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
)

func TestGetLikelyCause_DependsOnWhatIsStillAvailable(t *testing.T) {
	live, removed, unreachable, neverLive := liveListing, removedListing, unreachableListing, neverLiveListing
	testCases := map[string]struct {
		listings, otherListings []model.Listing
		expected                model.LikelyCause
	}{
		"everything gone everywhere":     {[]model.Listing{removed, removed}, []model.Listing{removed, neverLive}, "distributor_account"},
		"one release gone everywhere":    {[]model.Listing{removed, removed}, []model.Listing{live, live}, "release_claim"},
		"remaining platform is down":     {[]model.Listing{removed, removed, unreachable}, []model.Listing{live}, "release_claim"},
		"outage hides the other release": {[]model.Listing{removed, removed}, []model.Listing{unreachable, unreachable}, "release_claim"},
		"outage hides most platforms":    {[]model.Listing{removed, removed, unreachable, unreachable, unreachable}, nil, "delivery"},
		"other release is gone":          {[]model.Listing{removed, live}, []model.Listing{removed, removed}, "delivery"},
		"never live elsewhere":           {[]model.Listing{removed, neverLive}, nil, "none"},
		"gone from one platform":         {[]model.Listing{removed, live}, []model.Listing{live, live}, "delivery"},
		"available in other countries":   {[]model.Listing{removed, removed, blockedListing}, nil, "delivery"},
		"no other platform to compare":   {[]model.Listing{removed, unconfiguredListing}, nil, "none"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			releases := []model.Release{buildListedRelease("other", testCase.otherListings), buildListedRelease(releaseID, testCase.listings)}

			assert.Equal(t, testCase.expected, detection.GetLikelyCause(model.NewArtist("account", "Harbor Lanterns"), releases, []string{releaseID}))
		})
	}
}
