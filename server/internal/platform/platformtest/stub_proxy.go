package platformtest

import (
	"io"
	"log"
	"net/http"
	"net/http/httputil"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// StubProxy answers chosen catalog requests with fixed bodies and passes the rest to the fake platform.
type StubProxy struct {
	t            *testing.T
	fakePlatform http.Handler

	mutex    sync.Mutex
	stubs    []stub
	requests []*url.URL
}

type stub struct {
	route  *url.URL
	status int
	body   string
}

func newStubProxy(t *testing.T, baseURL string) *StubProxy {
	target, err := url.Parse(baseURL)
	require.NoError(t, err)
	fakePlatform := httputil.NewSingleHostReverseProxy(target)
	fakePlatform.ErrorLog = log.New(io.Discard, "", 0)
	// Closing any test server closes the default transport's connections, which would fail parallel tests.
	fakePlatform.Transport = &http.Transport{}
	return &StubProxy{t: t, fakePlatform: fakePlatform}
}

// Stub answers route with status 200. A route is a path, optionally with the query
// parameters that a request must have. The stub added last takes precedence.
func (proxy *StubProxy) Stub(route, body string) {
	proxy.StubStatus(route, http.StatusOK, body)
}

// StubStatus is Stub with a status code.
func (proxy *StubProxy) StubStatus(route string, status int, body string) {
	routeURL, err := url.Parse(route)
	require.NoError(proxy.t, err)
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	proxy.stubs = slices.Insert(proxy.stubs, 0, stub{route: routeURL, status: status, body: body})
}

// ListRequestPaths returns the path of each catalog request since the last reset.
func (proxy *StubProxy) ListRequestPaths() []string {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	return lo.Map(proxy.requests, func(address *url.URL, _ int) string { return address.Path })
}

// ListParameterValues returns the values of a repeated or comma-separated query parameter in those requests.
func (proxy *StubProxy) ListParameterValues(name string) []string {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	lists := lo.FlatMap(proxy.requests, func(address *url.URL, _ int) []string { return address.Query()[name] })
	return lo.FlatMap(lists, func(list string, _ int) []string { return strings.Split(list, ",") })
}

// ResetRequests clears the list of received requests.
func (proxy *StubProxy) ResetRequests() {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	proxy.requests = nil
}

func (proxy *StubProxy) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	proxy.mutex.Lock()
	proxy.requests = append(proxy.requests, request.URL)
	match, isStubbed := lo.Find(proxy.stubs, func(stub stub) bool { return stub.matches(request.URL) })
	proxy.mutex.Unlock()

	if !isStubbed {
		proxy.fakePlatform.ServeHTTP(writer, request)
		return
	}
	writer.WriteHeader(match.status)
	_, _ = io.WriteString(writer, match.body)
}

func (stub stub) matches(address *url.URL) bool {
	for name, values := range stub.route.Query() {
		if !slices.Equal(values, address.Query()[name]) {
			return false
		}
	}
	return stub.route.Path == address.Path
}
