package httpapi

import (
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/media"
)

// bodyReader records a read error, which is the client's fault and not the store's.
type bodyReader struct {
	body io.Reader
	err  error
}

func (r *bodyReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.body.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		// The converted error hides io.ErrUnexpectedEOF, which minio-go takes for the end of the content.
		r.err = convertBodyError(err)
		return byteCount, r.err
	}
	return byteCount, err
}

func (s *server) UploadMedia(c *gin.Context, key string) {
	content := &bodyReader{body: c.Request.Body}
	err := s.Media.UploadFile(c.Request.Context(), getActor(c), key, content, c.Request.ContentLength)
	// A client that is still sending would see a closed connection instead of the response.
	_, _ = io.Copy(io.Discard, content)
	if content.err != nil {
		err = content.err
	}
	respondWithJSON(c, http.StatusOK, gin.H{"key": key}, err)
}

func (s *server) DownloadMedia(c *gin.Context, key string) {
	content, err := s.Media.OpenFile(c.Request.Context(), getActor(c), key)
	if err != nil {
		respondWithError(c, err)
		return
	}
	defer content.Close()
	c.Header("Content-Type", media.GetContentType(key))
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "private, no-store")
	http.ServeContent(c.Writer, c.Request, key, time.Time{}, content)
}
