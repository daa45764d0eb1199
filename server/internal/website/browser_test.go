package website_test

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/alerttext"
)

// browser calls the handler in process, keeps cookies and follows redirects.
type browser struct {
	handler http.Handler
	cookies http.CookieJar
}

// page is the response after the last redirect.
type page struct {
	status   int
	path     string
	header   http.Header
	document *goquery.Document
}

func (b browser) openPage(t *testing.T, target string) page {
	t.Helper()
	return b.sendRequest(t, newRequest(t, http.MethodGet, target, ""))
}

func (b browser) postValues(t *testing.T, target string, values url.Values) page {
	t.Helper()
	return b.sendRequest(t, newRequest(t, http.MethodPost, target, values.Encode()))
}

// submitForm presses the button with the label, after replacing the form's values with typedValues.
func (b browser) submitForm(t *testing.T, current page, label string, typedValues url.Values) page {
	t.Helper()
	button := current.document.Find(`button:contains("` + label + `")`)
	require.Equal(t, 1, button.Length(), "buttons labelled %q on %s", label, current.path)
	form := button.Closest("form")

	values := url.Values{}
	for _, control := range form.Find("input:not([type=checkbox]), input[checked]").AddSelection(button.Filter("[name]")).EachIter() {
		values.Add(control.AttrOr("name", ""), control.AttrOr("value", ""))
	}
	for _, option := range form.Find("option:first-child, option[selected]").EachIter() {
		values.Set(option.Parent().AttrOr("name", ""), option.AttrOr("value", ""))
	}
	maps.Copy(values, typedValues)
	return b.postValues(t, button.AttrOr("formaction", form.AttrOr("action", "")), values)
}

func (b browser) sendRequest(t *testing.T, request *http.Request) page {
	t.Helper()
	response := b.recordResponse(request)
	if location := response.Header().Get("Location"); location != "" {
		return b.openPage(t, location)
	}
	document := lo.Must(goquery.NewDocumentFromReader(response.Body))
	return page{status: response.Code, path: strings.TrimPrefix(request.URL.String(), publicURL), header: response.Header(), document: document}
}

func (b browser) recordResponse(request *http.Request) *httptest.ResponseRecorder {
	for _, cookie := range b.cookies.Cookies(request.URL) {
		request.AddCookie(cookie)
	}
	response := httptest.NewRecorder()
	b.handler.ServeHTTP(response, request)
	b.cookies.SetCookies(request.URL, response.Result().Cookies())
	return response
}

func newRequest(t *testing.T, method, target, body string) *http.Request {
	address := lo.Must(lo.Must(url.Parse(publicURL)).Parse(target))
	address.Fragment = ""
	request := httptest.NewRequestWithContext(t.Context(), method, address.String(), strings.NewReader(body))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return request
}

func (p page) getText(selector string) string {
	return strings.Join(p.listTexts(selector), " ")
}

func (p page) listTexts(selector string) []string {
	return p.document.Find(selector).Map(func(_ int, element *goquery.Selection) string { return alerttext.CollapseWhitespace(element.Text()) })
}

func (p page) getAttribute(selector, name string) string {
	return p.document.Find(selector).AttrOr(name, "")
}
