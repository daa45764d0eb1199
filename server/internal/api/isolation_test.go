package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// readAllResources returns the response body of each read operation by its path.
func (f *fixture) readAllResources(ids resourceIDs) map[string]string {
	bodies := map[string]string{}
	for _, op := range listReadOperations() {
		path, _ := f.buildRequest(op, ids)
		result := f.get(path)
		result.requireSuccess()
		bodies[op.path] = result.Body.String()
	}
	return bodies
}

func TestReadOperations_ShowNothingOfAnotherAccount(t *testing.T) {
	f := newFixture(t)
	ids := f.createResources()
	expected := f.readAllResources(ids)

	other := f.addAccount("other@example.test", "Static Orchard")
	other.runCheck()
	other.createResources()
	other.insertAlert(other.release, "tidal")

	assert.Equal(t, expected, f.readAllResources(ids))
}

func TestWriteOperations_ChangeNothingOfAnotherAccount(t *testing.T) {
	f := newFixture(t)
	other := f.addAccount("other@example.test", "Static Orchard")
	ownIDs, otherIDs := f.createResources(), other.createResources()
	expected := other.readAllResources(otherIDs)

	for _, op := range listProtectedOperations() {
		endsSession := op.path == "/auth/session" || op.path == "/account/deletion"
		if op.method != http.MethodGet && !endsSession {
			path, body := f.buildRequest(op, ownIDs)
			f.send(op.method, path, body)
		}
	}
	f.post("/account/deletion", nil).requireSuccess()

	assert.Equal(t, expected, other.readAllResources(otherIDs))
}

func TestProtectedOperations_RefuseOtherAccountsIDInPath(t *testing.T) {
	f := newFixture(t)
	other := f.addAccount("other@example.test", "Static Orchard")
	otherIDs := other.createResources()
	expected := other.readAllResources(otherIDs)

	for _, op := range listProtectedOperations() {
		if strings.Contains(op.path, "{id}") {
			path, body := f.buildRequest(op, otherIDs)

			f.send(op.method, path, body).assertError(404, "not_found")
		}
	}
	assert.Equal(t, expected, other.readAllResources(otherIDs))
}

func TestProtectedOperations_RefuseOtherAccountsIDInQuery(t *testing.T) {
	f := newFixture(t)
	ownIDs, otherIDs := f.createResources(), f.addAccount("other@example.test", "Static Orchard").createResources()

	fieldCount := 0
	for _, op := range listProtectedOperations() {
		for _, field := range op.listQueryIDFields() {
			path, body := f.buildRequest(op, ownIDs)

			f.send(op.method, path+"?"+field+"="+otherIDs[resourcesByField[field]], body).assertError(404, "not_found")
			fieldCount++
		}
	}
	assert.Equal(t, 2, fieldCount)
}

func TestProtectedOperations_RefuseOtherAccountsIDInBody(t *testing.T) {
	f := newFixture(t)
	ownIDs, otherIDs := f.createResources(), f.addAccount("other@example.test", "Static Orchard").createResources()

	fieldCount := 0
	for _, op := range listProtectedOperations() {
		for _, field := range op.listBodyIDFields() {
			path, body := f.buildRequest(op, ownIDs)
			body[field] = otherIDs[resourcesByField[field]]
			if strings.HasSuffix(field, "Ids") {
				body[field] = []any{body[field]}
			}

			f.send(op.method, path, body).assertError(404, "not_found")
			fieldCount++
		}
	}
	assert.Equal(t, 9, fieldCount)
}
