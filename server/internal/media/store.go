package media

import (
	"context"
	"io"

	"feltvern.no/server/internal/config"
)

// Store holds the content of media files. Names are slash-separated paths.
type Store interface {
	// WriteObject stores all of content or nothing. sizeBytes is -1 if unknown.
	WriteObject(ctx context.Context, name string, content io.Reader, sizeBytes int64) error
	// OpenObject returns fs.ErrNotExist if nothing is stored under name.
	OpenObject(ctx context.Context, name string) (io.ReadSeekCloser, error)
}

// NewStore returns the S3 store if its endpoint is set, and otherwise the disk store.
func NewStore(settings config.Media) (Store, error) {
	if settings.S3.Endpoint != "" {
		return newS3Store(settings.S3)
	}
	return newDiskStore(settings.Directory)
}
