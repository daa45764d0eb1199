package fakeplatform

import (
	"context"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"time"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/dev/fakeplatform/wire"
)

// Fault is a way in which a platform fails to answer catalog requests.
type Fault string

const (
	FaultNone         Fault = ""
	FaultUnauthorized Fault = "unauthorized"
	FaultServerError  Fault = "server_error"
	// FaultRateLimit sends no Retry-After, so the client's default pause decides when it resumes.
	FaultRateLimit Fault = "rate_limit"
	// FaultHang sends no response until the client disconnects.
	FaultHang Fault = "hang"
	// FaultHTMLBody answers with status 200 and an HTML page, as a proxy does.
	FaultHTMLBody Fault = "html_body"
	// FaultErrorBody answers with status 200 and the platform's error object.
	FaultErrorBody Fault = "error_body"
	// FaultEmptyObject answers with status 200 and "{}".
	FaultEmptyObject Fault = "empty_object"
	// FaultLaterPage serves the first page of every list and fails on the others.
	FaultLaterPage Fault = "later_page"
	// FaultEmptyLaterPage serves the first page of every list and FaultEmptyObject for the others.
	FaultEmptyLaterPage Fault = "empty_later_page"
)

const maintenancePage = "<!DOCTYPE html><html><body><h1>Down for maintenance</h1></body></html>"

var laterPageFaults = map[Fault]Fault{FaultLaterPage: FaultServerError, FaultEmptyLaterPage: FaultEmptyObject}

// server adds request counting, latency and faults to one platform's API.
type server struct {
	content        *catalog.Catalog
	api            wire.API
	listener       *httptest.Server
	cancelRequests context.CancelFunc

	fault              atomic.Value
	latencyNanoseconds atomic.Int64
	requestCount       atomic.Int64
}

func startServer(content *catalog.Catalog, api wire.API) *server {
	ctx, cancel := context.WithCancel(context.Background())
	server := &server{content: content, api: api, cancelRequests: cancel}

	routes := http.NewServeMux()
	routes.HandleFunc("/", server.serveCatalog)
	if api.Token != nil {
		routes.Handle("POST "+wire.TokenPath, api.Token)
	}
	server.listener = httptest.NewUnstartedServer(routes)
	server.listener.Config.BaseContext = func(net.Listener) context.Context { return ctx }
	server.listener.Start()
	return server
}

func (server *server) close() {
	server.cancelRequests()
	server.listener.Close()
}

func (server *server) serveCatalog(writer http.ResponseWriter, request *http.Request) {
	server.requestCount.Add(1)
	time.Sleep(time.Duration(server.latencyNanoseconds.Load()))

	fault, _ := server.fault.Load().(Fault)
	if pageFault, isPageFault := laterPageFaults[fault]; isPageFault && server.api.IsLaterPage(request) {
		fault = pageFault
	}
	switch fault {
	case FaultNone, FaultLaterPage, FaultEmptyLaterPage:
		server.api.Catalog.ServeHTTP(writer, request)
	case FaultUnauthorized:
		server.api.Unauthorized.ServeHTTP(writer, request)
	case FaultRateLimit:
		server.api.RateLimited.ServeHTTP(writer, request)
	case FaultServerError:
		server.api.ServerError.ServeHTTP(writer, request)
	case FaultHang:
		// net/http detects a disconnect only after the body has been read.
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	case FaultHTMLBody:
		_, _ = io.WriteString(writer, maintenancePage)
	case FaultErrorBody:
		wire.OK(server.api.ServerError.Body).ServeHTTP(writer, request)
	case FaultEmptyObject:
		wire.OK(wire.Object{}).ServeHTTP(writer, request)
	}
}
