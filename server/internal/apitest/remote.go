package apitest

import (
	"log"
	"net/http/httputil"
	"net/url"
	"sync/atomic"
	"testing"

	"feltvern.no/server/internal/application"
	"feltvern.no/server/internal/config"
)

// NewRemoteServer returns a server whose clients reach the process at address through a reverse proxy,
// which answers 502 if the connection fails. It has no services, and its clock does not affect the process.
func NewRemoteServer(t testing.TB, address, databaseURL string) *Server {
	proxy := httputil.NewSingleHostReverseProxy(&url.URL{Scheme: "http", Host: address})
	proxy.ErrorLog = log.New(t.Output(), "", 0)
	return &Server{
		Application: &application.Application{Handler: proxy},
		Settings:    config.Server{Database: config.Database{URL: databaseURL}},
		t:           t,
		elapsed:     new(atomic.Int64),
	}
}

// ForServer returns the same device and session, sending its requests to server.
func (c *Client) ForServer(server *Server) *Client {
	client := *c
	client.server = server
	return &client
}
