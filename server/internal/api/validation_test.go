package api_test

import (
	"encoding/base64"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/api/contract"
)

func TestValidateRequest_MalformedPathIDIsNotFound(t *testing.T) {
	f := newFixture(t)
	malformedIDs := lo.MapValues(f.createResources(), func(string, string) string { return "not-an-id" })

	for _, op := range listProtectedOperations() {
		if strings.Contains(op.path, "{id}") {
			path, body := f.buildRequest(op, malformedIDs)

			f.send(op.method, path, body).assertError(404, "not_found")
		}
	}
}

func TestValidateRequest_UnknownPlatformIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.get("/releases/"+f.release.ID+"/listings/napster/history").assertError(404, "not_found")
}

func TestValidateRequest_RejectsInvalidQuery(t *testing.T) {
	f := newFixture(t)
	cursorWithNUL := base64.RawURLEncoding.EncodeToString([]byte(`{"date":"\u0000"}`))

	for _, query := range []string{"limit=0", "limit=501", "limit=many", "cursor=abc", "cursor=%00", "cursor=" + cursorWithNUL} {
		f.get("/artists/"+f.artist.ID+"/releases?"+query).assertError(400, "invalid_request")
	}
}

func TestValidateRequest_RejectsInvalidBody(t *testing.T) {
	f := newFixture(t)

	for _, body := range []string{"", "{", "[]", "null", `{"theme":"sepia"}`, `{"theme":null}`, `{"Theme":"dark"}`, `{"pushOn":"yes"}`} {
		f.patch("/prefs", body).assertError(400, "invalid_request")
	}
}

func TestValidateRequest_NamesInvalidFieldWithoutItsValue(t *testing.T) {
	f := newFixture(t)

	body := f.post("/auth/code/verify", object{"email": ownerEmail, "code": "1234567"}).assertError(400, "invalid_request")

	assert.Contains(t, body.Message, "/code")
	assert.NotContains(t, body.Message, "1234567")
}

func TestValidateRequest_IgnoresKeyInOtherCase(t *testing.T) {
	f := newFixture(t)
	report := f.createReport(object{"step": 2})

	updated := decodeBody[contract.Report](f.patch("/reports/"+report.ID, object{"STEP": 99}))

	assert.Equal(t, 2, updated.Step)
}

func TestValidateRequest_RejectsNULInText(t *testing.T) {
	f := newFixture(t)
	report := f.createReport(nil)
	bodies := []object{
		{"body": "a\x00b"},
		{"facts": object{"recordings": []object{{"title": "a\x00b", "isrc": ""}}}},
		{"facts": object{"recordings": []object{{"title": "", "isrc": "", "a\x00b": true}}}},
	}

	for _, body := range bodies {
		f.patch("/reports/"+report.ID, body).assertError(400, "invalid_request")
	}
}

func TestValidateRequest_ReplacesHalfOfSurrogatePair(t *testing.T) {
	f := newFixture(t)
	report := f.createReport(nil)

	updated := decodeBody[contract.Report](f.patch("/reports/"+report.ID, `{"facts":{"explanation":"cut \ud83c"}}`))

	assert.JSONEq(t, `{"explanation":"cut \ufffd"}`, string(updated.Facts))
}

func TestValidateRequest_LimitsBodySize(t *testing.T) {
	f := newFixture(t)

	f.newClient().post("/auth/code/request", object{"email": strings.Repeat("a", 64<<10)}).assertError(413, "request_too_large")
	f.post("/reports", object{"body": strings.Repeat("a", 4<<20)}).assertError(413, "request_too_large")
}

func TestValidateRequest_AcceptsLongestReportBody(t *testing.T) {
	f := newFixture(t)

	report := f.createReport(object{"body": strings.Repeat("音", 500_000)})

	assert.Len(t, report.Body, 1_500_000)
}
