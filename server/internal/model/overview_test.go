package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestBuildOverview_ArtistWithoutReleasesHasNoGreenPlatform(t *testing.T) {
	account := model.Account{PlanStatus: model.PlanActive}
	artist := model.ArtistSummary{Artist: model.Artist{MonitoringOn: true, MonitoredPlatforms: []model.PlatformCode{"deezer"}}}

	overview := model.BuildOverview(account, artist, []model.PlatformSummary{{Platform: "deezer"}}, nil, now)

	assert.Equal(t, model.StatusGrey, overview.Platforms[0].Status)
}
