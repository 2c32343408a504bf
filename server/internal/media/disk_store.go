package media

import (
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/natefinch/atomic"
)

const directoryMode = 0o700

type diskStore struct {
	directory string
}

func newDiskStore(directory string) (*diskStore, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return &diskStore{directory: directory}, nil
}

func (s *diskStore) WriteObject(_ context.Context, name string, content io.Reader, _ int64) error {
	path := filepath.Join(s.directory, name)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	if err := atomic.WriteFile(path, content); err != nil {
		return err
	}
	return syncDirectory(filepath.Dir(path))
}

func (s *diskStore) OpenObject(_ context.Context, name string) (io.ReadSeekCloser, error) {
	return os.Open(filepath.Join(s.directory, name))
}

// syncDirectory makes a rename survive power loss: the phone may delete its copy after the response.
func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	defer directory.Close()
	return directory.Sync()
}
