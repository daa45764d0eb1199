package youtube_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

func TestGetProfile_AcceptsChannelIDAndHandle(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	channelID := fixture.ProfileID()
	for _, linkID := range []string{channelID, "@marlowe-vane"} {
		t.Run(linkID, func(t *testing.T) {
			profile, err := fixture.Client.GetProfile(t.Context(), "US", linkID)

			require.NoError(t, err)
			assert.Equal(t, model.Profile{ID: channelID, Name: "Marlowe Vane", URL: "https://www.youtube.com/channel/" + channelID}, profile)
		})
	}
}

func TestGetProfile_ResolvesArtistChannelToItsOnlyTopicChannel(t *testing.T) {
	cases := []struct {
		secondTitle, expectedID string
		expectedErr             error
	}{
		{"Marlowe Vane Fans", "UCfirst", nil},
		{"Marlowe Vane - Topic", "", platform.ErrNotFound},
	}
	for _, testCase := range cases {
		t.Run(testCase.secondTitle, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			fixture.Stub(channelsPath+"?forHandle=@marlowe", `{"items":[{"id":"UCown","snippet":{"title":"Marlowe Vane"}}]}`)
			fixture.Stub(searchPath, `{"items":[{"id":{"channelId":"UCfirst"}},{"id":{"channelId":"UCsecond"}}]}`)
			fixture.Stub(channelsPath+"?id=UCfirst,UCsecond", fmt.Sprintf(
				`{"items":[{"id":"UCfirst","snippet":{"title":"Marlowe Vane - Topic"}},{"id":"UCsecond","snippet":{"title":%q}}]}`, testCase.secondTitle))

			profile, err := fixture.Client.GetProfile(t.Context(), "US", "@marlowe")

			require.ErrorIs(t, err, testCase.expectedErr)
			assert.Equal(t, testCase.expectedID, profile.ID)
		})
	}
}
