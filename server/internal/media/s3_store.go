package media

import (
	"context"
	"fmt"
	"io"
	"io/fs"
	"net/url"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"feltvern.no/server/internal/config"
)

// partSizeBytes is the smallest part that S3 accepts. It bounds the buffer for content of unknown size.
const partSizeBytes = 5 << 20

type s3Store struct {
	client *minio.Client
	bucket string
}

func newS3Store(settings config.S3) (*s3Store, error) {
	endpoint, err := url.Parse(settings.Endpoint)
	if err != nil || endpoint.Host == "" {
		return nil, fmt.Errorf("S3_ENDPOINT is %q, expected a URL such as https://s3.example.com", settings.Endpoint)
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(settings.AccessKey, settings.SecretKey, ""),
		Secure: endpoint.Scheme != "http",
		Region: settings.Region,
	})
	if err != nil {
		return nil, fmt.Errorf("create S3 client: %w", err)
	}
	return &s3Store{client: client, bucket: settings.Bucket}, nil
}

func (s *s3Store) WriteObject(ctx context.Context, name string, content io.Reader, sizeBytes int64) error {
	_, err := s.client.PutObject(ctx, s.bucket, name, content, sizeBytes, minio.PutObjectOptions{PartSize: partSizeBytes})
	return err
}

func (s *s3Store) OpenObject(ctx context.Context, name string) (io.ReadSeekCloser, error) {
	object, err := s.client.GetObject(ctx, s.bucket, name, minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	// GetObject sends no request, so a missing object shows only here.
	if _, err := object.Stat(); err != nil {
		object.Close()
		if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
			return nil, fs.ErrNotExist
		}
		return nil, err
	}
	return object, nil
}
