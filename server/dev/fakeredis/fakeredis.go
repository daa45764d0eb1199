// Package fakeredis gives each test its own Redis: miniredis, or a private
// redis-server process when TEST_REDIS_SERVER names the binary.
package fakeredis

import (
	"net"
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

const (
	anyLoopbackAddress = "127.0.0.1:0"
	startTimeout       = 20 * time.Second
	startPollInterval  = 5 * time.Millisecond
)

// Server is a Redis on a loopback port.
type Server struct {
	t       testing.TB
	address string
	stop    func()
}

// StartForTest starts an empty Redis that stops when the test ends.
func StartForTest(t testing.TB) *Server {
	t.Helper()
	server := &Server{t: t, address: anyLoopbackAddress}
	server.start()
	t.Cleanup(server.Stop)
	return server
}

// NewClient returns a client of a new, empty Redis.
func NewClient(t testing.TB) *redis.Client {
	t.Helper()
	return StartForTest(t).NewClient()
}

// NewClient returns a client that closes when the test ends.
func (server *Server) NewClient() *redis.Client {
	client := redis.NewClient(&redis.Options{Addr: server.address})
	server.t.Cleanup(func() { _ = client.Close() })
	return client
}

// Addr returns the host and port.
func (server *Server) Addr() string {
	return server.address
}

// Stop drops every connection and all data. It can be called more than once.
func (server *Server) Stop() {
	server.stop()
}

// Restart starts an empty Redis at the same address.
func (server *Server) Restart() {
	server.Stop()
	server.start()
}

func (server *Server) start() {
	if binaryPath := os.Getenv("TEST_REDIS_SERVER"); binaryPath != "" {
		server.startProcess(binaryPath)
		return
	}
	instance := miniredis.NewMiniRedis()
	// Without ClockTTL, keys never expire.
	instance.ClockTTL(true)
	require.NoError(server.t, instance.StartAddr(server.address))
	server.address = instance.Addr()
	server.stop = instance.Close
}

func (server *Server) startProcess(binaryPath string) {
	t := server.t
	// redis-server cannot choose a free port itself.
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", server.address)
	require.NoError(t, err)
	server.address = listener.Addr().String()
	require.NoError(t, listener.Close())
	host, port, err := net.SplitHostPort(server.address)
	require.NoError(t, err)

	//nolint:gosec,noctx // The developer names the binary, and it must outlive t.Context for other cleanup functions.
	command := exec.Command(binaryPath, "--bind", host, "--port", port, "--save", "", "--dir", t.TempDir())
	require.NoError(t, command.Start())
	server.stop = func() {
		_ = command.Process.Kill()
		_ = command.Wait()
	}
	require.Eventually(t, server.isListening, startTimeout, startPollInterval, "%s did not start", binaryPath)
}

func (server *Server) isListening() bool {
	connection, err := new(net.Dialer).DialContext(server.t.Context(), "tcp", server.address)
	return err == nil && connection.Close() == nil
}
