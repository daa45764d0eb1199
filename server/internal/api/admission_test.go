package api_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestContract_OnlyHealthAndSignInArePublic(t *testing.T) {
	actual := lo.FilterMap(listOperations(), func(op operation, _ int) (string, bool) { return op.String(), op.isPublic() })

	assert.ElementsMatch(t, []string{
		"GET /healthz", "GET /readyz",
		"POST /auth/code/request", "POST /auth/code/verify", "POST /auth/passkey/request", "POST /auth/passkey/verify",
	}, actual)
}

func TestProtectedOperations_RefuseMissingMalformedOrRevokedToken(t *testing.T) {
	f := newFixture(t)
	ids := f.createResources()
	f.delete("/auth/session").requireSuccess()

	for _, token := range []string{"", "malformed", f.token} {
		for _, op := range listProtectedOperations() {
			path, body := f.buildRequest(op, ids)

			client{server: f.server, token: token}.send(op.method, path, body).assertError(401, "unauthorized")
		}
	}
}

var writesAllowedWhileReadOnly = []string{
	"POST /read-marks", "PATCH /prefs", "POST /web-links", "POST /devices", "DELETE /push-messages/{id}",
	"POST /passkeys/challenge", "POST /passkeys", "DELETE /passkeys/{id}", "DELETE /auth/session", "POST /account/deletion",
}

func TestReadOnlyPlan_RefusesWrites(t *testing.T) {
	for _, status := range []model.PlanStatus{model.PlanNone, model.PlanCanceled, model.PlanTrial} {
		t.Run(string(status)+" after 14 days", func(t *testing.T) {
			f := newFixture(t)
			ids := f.createResources()
			f.setPlanStatus(status)
			f.advanceClock(model.TrialDuration)

			for _, op := range listProtectedOperations() {
				if op.method != http.MethodGet && !slices.Contains(writesAllowedWhileReadOnly, op.String()) {
					path, body := f.buildRequest(op, ids)

					f.send(op.method, path, body).assertError(403, "read_only")
				}
			}
		})
	}
}

func TestReadOnlyPlan_AllowsAccountWrites(t *testing.T) {
	operationsByName := lo.KeyBy(listOperations(), operation.String)
	for _, name := range writesAllowedWhileReadOnly {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			op := operationsByName[name]
			path, body := f.buildRequest(op, f.createResources())
			f.setPlanStatus(model.PlanCanceled)

			assert.NotEqual(t, http.StatusForbidden, f.send(op.method, path, body).Code)
		})
	}
}

func TestReadOnlyPlan_AllowsReadMarks(t *testing.T) {
	f := newFixture(t)
	alert := f.insertAlert(f.release, model.PlatformDeezer)
	f.setPlanStatus(model.PlanCanceled)

	f.patch("/alerts/"+alert.ID, object{"readAt": f.getTime()}).requireSuccess()
	f.patch("/alert-groups/"+alert.GroupID, object{"readAt": f.getTime()}).requireSuccess()
}

// listReadOperations returns the protected GET operations, without the WebSocket.
func listReadOperations() []operation {
	return slices.DeleteFunc(listProtectedOperations(), func(op operation) bool { return op.method != http.MethodGet || op.path == "/events" })
}

func TestReadOnlyPlan_AllowsReads(t *testing.T) {
	f := newFixture(t)
	ids := f.createResources()
	f.setPlanStatus(model.PlanCanceled)

	for _, op := range listReadOperations() {
		path, _ := f.buildRequest(op, ids)

		f.get(path).requireSuccess()
	}
}

func TestPastDuePlan_AllowsWrites(t *testing.T) {
	f := newFixture(t)
	f.setPlanStatus(model.PlanPastDue)

	assert.False(t, f.updateArtist(object{"monitoringOn": false}).MonitoringOn)
}
