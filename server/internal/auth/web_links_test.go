package auth_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func (f *fixture) createWebLinkToken() (appSession model.Session, token string) {
	f.t.Helper()
	appSession, err := f.service.Authenticate(f.t.Context(), auth.AudienceApp, f.signIn(auth.FlowApp))
	require.NoError(f.t, err)
	link, err := f.service.CreateWebLink(f.t.Context(), appSession, model.WebPagePlan, "")
	require.NoError(f.t, err)
	linkURL, err := url.Parse(link)
	require.NoError(f.t, err)
	return appSession, linkURL.Query().Get("token")
}

func TestCreateWebLink_StoresHashOfToken(t *testing.T) {
	f := newFixture(t)

	_, token := f.createWebLinkToken()

	assert.Equal(t, 1, storetest.CountRows(t, f.databaseURL, "web_links WHERE token_hash = sha256($1)", []byte(token)))
}

func TestCreateWebLink_RefusesOtherAccountsArtist(t *testing.T) {
	f := newFixture(t)
	otherAccount := storetest.CreateAccount(t, f.database, "other@example.test")
	artist := storetest.CreateArtist(t, f.database, otherAccount.ID, "Static Orchard")

	_, err := f.service.CreateWebLink(t.Context(), storetest.CreateSession(t, f.database, f.account.ID), model.WebPageImport, artist.ID)

	assert.ErrorIs(t, err, model.ErrNotFound)
}

func TestRedeemWebLink_OpensWebsiteSession(t *testing.T) {
	f := newFixture(t)
	_, token := f.createWebLinkToken()
	f.advanceClock(59 * time.Second)

	grant, err := f.service.RedeemWebLink(t.Context(), token)

	require.NoError(t, err)
	session, err := f.service.Authenticate(t.Context(), auth.AudienceWebsite, grant.Token)
	require.NoError(t, err)
	assert.Equal(t, "owner@example.test", session.Account.Email)
}

func TestRedeemWebLink_AcceptsTokenOnce(t *testing.T) {
	f := newFixture(t)
	_, token := f.createWebLinkToken()
	_, err := f.service.RedeemWebLink(t.Context(), token)
	require.NoError(t, err)

	_, err = f.service.RedeemWebLink(t.Context(), token)

	assert.ErrorIs(t, err, auth.ErrUnauthorized)
}

func TestRedeemWebLink_RefusesTokenAfterSixtySeconds(t *testing.T) {
	f := newFixture(t)
	_, token := f.createWebLinkToken()
	f.advanceClock(60 * time.Second)

	_, err := f.service.RedeemWebLink(t.Context(), token)

	assert.ErrorIs(t, err, auth.ErrUnauthorized)
}

func TestSignOut_EndsWebsiteSessionOpenedByLink(t *testing.T) {
	f := newFixture(t)
	appSession, token := f.createWebLinkToken()
	grant, err := f.service.RedeemWebLink(t.Context(), token)
	require.NoError(t, err)

	require.NoError(t, f.service.SignOut(t.Context(), appSession))

	assert.ErrorIs(t, f.authenticateToken(auth.AudienceWebsite, grant.Token), auth.ErrUnauthorized)
}
