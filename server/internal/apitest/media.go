package apitest

import (
	"bytes"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

var fileSignatures = map[string]string{"jpg": "\xff\xd8\xff\xe0", "png": "\x89PNG\r\n\x1a\n", "pdf": "%PDF-1.4\n"}

// NewMediaKey returns an unused key. extension is jpg, png or pdf.
func NewMediaKey(extension string) string {
	return uuid.NewString() + "." + extension
}

// NewMediaContent returns unique bytes that start like a file with the given extension.
func NewMediaContent(extension string) []byte {
	return []byte(fileSignatures[extension] + uuid.NewString())
}

// PutMedia uploads content under key.
func (c *Client) PutMedia(key string, content []byte) Response {
	return c.SendRequest(http.MethodPut, "/media/"+key, "application/octet-stream", bytes.NewReader(content))
}

// MustUploadMedia uploads a new file, which must be accepted, and returns its key.
func (c *Client) MustUploadMedia(extension string) string {
	c.server.t.Helper()
	key := NewMediaKey(extension)
	response := c.PutMedia(key, NewMediaContent(extension))
	require.Equal(c.server.t, http.StatusOK, response.Code, response.Body.String())
	return key
}
