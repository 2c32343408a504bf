// Package mediatest simulates an S3 store for tests.
package mediatest

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/config"
)

// StartS3Server returns the settings of an in-memory bucket that is served until the test ends.
func StartS3Server(t testing.TB) config.S3 {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return config.S3{Endpoint: server.URL, Bucket: "media", Region: "test"}
}
