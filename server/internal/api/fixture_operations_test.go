package api_test

import (
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

// operation is one operation of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method string
	path   string
}

// resourceIDs holds one account's ID of each resource, by the resource's first path segment.
type resourceIDs map[string]string

// resourcesByField names the resource that each ID in a query or body refers to.
// A challenge has no entry, because an unusable one gives passkey_rejected.
var resourcesByField = map[string]string{
	"artistId":        "artists",
	"currentArtistId": "artists",
	"releaseId":       "releases",
	"releaseIds":      "releases",
	"groupId":         "alert-groups",
	"alertGroupId":    "alert-groups",
	"id":              "reports",
}

func listOperations() []operation {
	var operations []operation
	for _, path := range spec.Paths.InMatchingOrder() {
		for method, definition := range spec.Paths.Value(path).Operations() {
			operations = append(operations, operation{Operation: definition, method: method, path: path})
		}
	}
	return operations
}

func listProtectedOperations() []operation {
	return slices.DeleteFunc(listOperations(), operation.isPublic)
}

func (op operation) String() string {
	return op.method + " " + op.path
}

func (op operation) isPublic() bool {
	return op.Security != nil
}

func isIDSchema(schema *openapi3.SchemaRef) bool {
	return schema != nil && (strings.HasSuffix(schema.Ref, "/Uuid") || isIDSchema(schema.Value.Items))
}

func (op operation) listQueryIDFields() []string {
	return lo.FilterMap(op.Parameters, func(parameter *openapi3.ParameterRef, _ int) (string, bool) {
		return parameter.Value.Name, isIDSchema(parameter.Value.Schema)
	})
}

func (op operation) listBodyIDFields() []string {
	if op.RequestBody == nil {
		return nil
	}
	schema := op.RequestBody.Value.Content.Get("application/json").Schema
	properties := openapi3.Schemas{}
	for _, part := range append(openapi3.SchemaRefs{schema}, schema.Value.AllOf...) {
		maps.Copy(properties, part.Value.Properties)
	}
	return lo.FilterKeys(properties, func(field string, property *openapi3.SchemaRef) bool {
		return isIDSchema(property) && field != "challengeId"
	})
}

func (f *fixture) createResources() resourceIDs {
	alert := f.insertAlert(f.release, model.PlatformDeezer)
	_, passkey := f.registerPasskey()
	return resourceIDs{
		"artists":       f.artist.ID,
		"releases":      f.release.ID,
		"alerts":        alert.ID,
		"alert-groups":  alert.GroupID,
		"checks":        f.createCheck().ID,
		"reports":       f.createReport(object{"alertGroupId": alert.GroupID}).ID,
		"moves":         f.createMove(f.release.ID).ID,
		"passkeys":      passkey.ID,
		"push-messages": f.insertPushMessage().ID,
	}
}

// buildRequest returns a path and a body that satisfy the operation's schemas and refer to ids.
func (f *fixture) buildRequest(op operation, ids resourceIDs) (path string, body object) {
	resource := strings.Split(op.path, "/")[1]
	if strings.Contains(op.path, "{id}") {
		require.Contains(f.t, ids, resource, "add the resource to createResources")
	}
	body = map[string]object{
		"POST /passkeys":           {"challengeId": model.NewID(), "credential": object{}, "name": "Phone"},
		"POST /web-links":          {"page": "plan"},
		"POST /devices":            {"token": "device-token-" + f.account.ID},
		"POST /read-marks":         {"readAt": startTime, "detectedUntil": startTime},
		"POST /reports":            {"id": model.NewID(), "artistId": ids["artists"], "kind": "copy"},
		"POST /moves":              buildMoveCreation(ids["releases"]),
		"PATCH /prefs":             {"theme": "dark"},
		"PATCH /artists/{id}":      {"monitoringOn": false},
		"PATCH /alerts/{id}":       {"state": "dismissed"},
		"PATCH /alert-groups/{id}": {"state": "dismissed"},
		"PATCH /reports/{id}":      {"subject": "Changed"},

		"PATCH /releases/{id}/listings/{platform}": {"isNotDelivered": true},
	}[op.String()]
	require.Equal(f.t, op.RequestBody != nil, body != nil, "add a body for %s", op)
	return strings.NewReplacer("{id}", ids[resource], "{platform}", "deezer").Replace(op.path), body
}
