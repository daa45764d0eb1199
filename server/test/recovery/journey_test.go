//go:build recovery

package recovery_test

import (
	"bytes"
	"net/url"
	"os"
	"path"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/test/deployment"
)

func TestBinary_TakesNewAccountFromSignUpToTakedownEmail(t *testing.T) {
	d := newDeployment(t)
	d.Settings["CHECK_INTERVAL"], d.Settings["CONFIRMATION_DELAY"] = "8s", "1s"
	d.StartServer()
	d.StartWorker()
	d.Platforms.Publish(delivery)
	client := d.NewClient()

	client.SignInToWebsite("/web/sign-up", ownerEmail)
	client.SubmitForm("/web/plan/trial", nil)
	distributorPath := client.SubmitForm("/web/artists", url.Values{"name": {artistName}})
	importFormPath := client.SubmitForm(distributorPath, url.Values{"distributorId": {"distrokid"}})
	importPath := client.SubmitForm(importFormPath+"/upcs", url.Values{"upcs": {string(delivery.UPC)}})
	itemID := client.WaitForElements(importPath, "[name=items][checked]").AttrOr("value", "")
	client.SubmitForm(importPath, url.Values{"items": {itemID}})
	client.WaitForElements(path.Dir(distributorPath)+"/releases", `:contains("Live on 8 of 8")`)
	require.NoError(t, d.Platforms.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, delivery.UPC))

	d.WaitUntil(func() bool { return len(listAlertSubjects(d.Inbox)) > 0 })
	assert.Equal(t, []string{"Harbor Lanterns: Release 1 is gone from Spotify"}, listAlertSubjects(d.Inbox))
}

func TestBinary_ContainsNoStandInOrTestLogin(t *testing.T) {
	binary, err := os.ReadFile(deployment.GetBinaryPath(t))
	require.NoError(t, err)

	for _, text := range []string{"stillspin.app/server/dev/", "miniredis", "gofakes3", "artist@example.com", "label@example.com"} {
		assert.False(t, bytes.Contains(binary, []byte(text)), "the binary contains %q", text)
	}
}
