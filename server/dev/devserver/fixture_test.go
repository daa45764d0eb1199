package devserver

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakemail"
	"stillspin.app/server/internal/config"
)

type object map[string]any

type artist struct {
	ID, Name, Status, CoverURL string
}

type fixture struct {
	Addresses
	databaseURL string
	stopServer  func() error
}

func (f *fixture) startServer(t *testing.T) {
	settings, err := config.Parse[Settings]([]string{"PORT=0", "DEV_CONSOLE_PORT=0", "LOG_LEVEL=error", "DATABASE_URL=" + f.databaseURL})
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(context.Background())
	ready, result := make(chan Addresses), make(chan error, 1)
	go func() { result <- Run(ctx, settings, func(addresses Addresses) { ready <- addresses }) }()
	f.stopServer = sync.OnceValue(func() error {
		cancel()
		return <-result
	})
	select {
	case f.Addresses = <-ready:
	case err := <-result:
		close(result)
		t.Fatalf("start dev server: %v", err)
	}
}

func sendRequest(t *testing.T, method, url string, header http.Header, body object) (statusCode int, content []byte) {
	var encodedBody io.Reader
	if body != nil {
		encodedBody = bytes.NewReader(lo.Must(json.Marshal(body)))
	}
	request, err := http.NewRequestWithContext(t.Context(), method, url, encodedBody)
	require.NoError(t, err)
	request.Header = lo.Assign(header, http.Header{"Content-Type": {"application/json"}})
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode, lo.Must(io.ReadAll(response.Body))
}

func postJSON(t *testing.T, url string, body object) []byte {
	statusCode, content := sendRequest(t, http.MethodPost, url, nil, body)
	require.Less(t, statusCode, http.StatusMultipleChoices, string(content))
	return content
}

func getJSON[Body any](t *testing.T, url, token string) (body Body) {
	statusCode, content := sendRequest(t, http.MethodGet, url, http.Header{"Authorization": {"Bearer " + token}}, nil)
	require.Equal(t, http.StatusOK, statusCode, string(content))
	require.NoError(t, json.Unmarshal(content, &body))
	return body
}

func (f *fixture) listMail(t *testing.T) []fakemail.Message {
	return getJSON[[]fakemail.Message](t, f.Console+"/mail", "")
}

func (f *fixture) listAlertSubjects(t *testing.T) []string {
	return lo.FilterMap(f.listMail(t), func(message fakemail.Message, _ int) (string, bool) { return message.Subject, message.Code == "" })
}

func (f *fixture) signIn(t *testing.T, email string) (token string) {
	postJSON(t, f.API+"/auth/code/request", object{"email": email})
	var session struct{ Token string }
	require.NoError(t, json.Unmarshal(postJSON(t, f.API+"/auth/code/verify", object{"email": email, "code": f.listMail(t)[0].Code}), &session))
	return session.Token
}

func (f *fixture) listArtists(t *testing.T, token string) []artist {
	return getJSON[struct{ Artists []artist }](t, f.API+"/workspace", token).Artists
}

func (f *fixture) getSoloArtist(t *testing.T) artist {
	return f.listArtists(t, f.signIn(t, "artist@example.com"))[0]
}

func (f *fixture) runChecks(t *testing.T, artistID string, checkCount int) {
	for range checkCount {
		postJSON(t, f.Console+"/checks", object{"artistId": artistID})
	}
}
