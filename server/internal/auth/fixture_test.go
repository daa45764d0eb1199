package auth_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/auth"
	"stillspin.app/server/internal/events/eventstest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/store/storetest"
)

const (
	email    = "owner@example.test"
	clientIP = "192.0.2.1"
	day      = 24 * time.Hour
	// wrongCode can never be generated, because codes are digits.
	wrongCode = "abcdef"
)

var startTime = time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)

type fakeMailer struct {
	lastCode string
	err      error
}

func (mailer *fakeMailer) SendSignInCode(_ context.Context, _, code string) error {
	mailer.lastCode = code
	return mailer.err
}

// fixture is a service with one account and a simulated clock.
type fixture struct {
	t           *testing.T
	service     *auth.Service
	databaseURL string
	database    *store.Store
	statements  *storetest.StatementCounter
	mailer      *fakeMailer
	account     model.Account
	now         time.Time
}

func newConfig() auth.Config {
	return auth.Config{
		Secret:                         strings.Repeat("s", 32),
		PublicURL:                      "https://stillspin.example",
		AppleTeamID:                    "TEAM123456",
		AndroidCertificateFingerprints: []string{strings.Repeat("ab:", 31) + "0f"},
		ClientRequestLimit:             50,
	}
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, databaseURL: storetest.AcquireSchema(t), mailer: &fakeMailer{}, now: startTime}
	f.database, f.statements = storetest.OpenCountingStore(t, f.databaseURL)
	f.account = storetest.CreateAccount(t, f.database, email)
	service, err := auth.NewService(newConfig(), auth.Dependencies{
		Store: f.database, Mailer: f.mailer, Events: eventstest.NewRecorder(t).Bus, Now: func() time.Time { return f.now },
	})
	require.NoError(t, err)
	f.service = service
	return f
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.now = f.now.Add(duration)
}

func (f *fixture) requestCode(flow auth.Flow, email string) string {
	f.t.Helper()
	require.NoError(f.t, f.service.RequestCode(f.t.Context(), flow, email, clientIP))
	return f.mailer.lastCode
}

func (f *fixture) verifyCode(code string) error {
	_, err := f.service.VerifyCode(f.t.Context(), auth.FlowApp, email, code)
	return err
}

func (f *fixture) enterWrongCodes(count int) {
	f.t.Helper()
	for range count {
		require.ErrorAs(f.t, f.verifyCode(wrongCode), new(*auth.WrongCodeError))
	}
}

func (f *fixture) signIn(flow auth.Flow) (token string) {
	f.t.Helper()
	grant, err := f.service.VerifyCode(f.t.Context(), flow, email, f.requestCode(flow, email))
	require.NoError(f.t, err)
	return grant.Token
}

func (f *fixture) authenticateToken(audience auth.Audience, token string) error {
	_, err := f.service.Authenticate(f.t.Context(), audience, token)
	return err
}

func (f *fixture) markPendingDeletion() {
	f.t.Helper()
	require.NoError(f.t, f.database.SetDeletionRequestTime(f.t.Context(), f.account.ID, &startTime))
}
