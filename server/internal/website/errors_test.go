package website_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestMalformedAddress_GetsAnErrorPage(t *testing.T) {
	f := newFixture(t)
	tests := map[string]string{
		"/web/unknown":                   "We can’t find that page",
		"/web/artists/not-an-id":         "We can’t find that page",
		"/web/alerts?artist=not-an-id":   "We can’t find that page",
		"/web/alerts?cursor=x":           "We can’t find that page",
		f.artistPath + "/releases?q=%00": "We couldn’t read that request",
	}
	for path, expected := range tests {
		assert.Equal(t, expected, f.openPage(t, path).getText("h1"), path)
	}
}

func TestServerError_KeepsTypedValuesForAnotherSubmission(t *testing.T) {
	f := newFixture(t)
	// A canceled context fails the request's first query.
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	errorPage := f.sendRequest(t, newRequest(t, http.MethodPost, f.artistPath, "name=The+Lanterns").WithContext(ctx))
	require.Equal(t, http.StatusInternalServerError, errorPage.status)

	f.submitForm(t, errorPage, "Send it again", nil)

	assert.Equal(t, "The Lanterns", f.GetArtistSummary(t).Name)
}
