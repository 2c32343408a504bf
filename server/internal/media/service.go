// Package media stores photos, signatures and data sheets.
package media

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
)

// Authorizer decides who reads a file.
type Authorizer interface {
	CanReadMedia(ctx context.Context, actor access.Actor, key string) (bool, error)
}

// Service uploads and opens files by key. The caller validates the format of keys.
type Service struct {
	db         *gorm.DB
	now        func() time.Time
	store      Store
	authorizer Authorizer
}

// NewService returns a service that keeps content in store.
func NewService(db *gorm.DB, now func() time.Time, store Store, authorizer Authorizer) *Service {
	return &Service{db: db, now: now, store: store, authorizer: authorizer}
}

// mediaFile is inserted after its content is stored in full.
type mediaFile struct {
	CompanyID  string `gorm:"primaryKey"`
	Key        string `gorm:"primaryKey"`
	UploaderID string
	UploadedAt time.Time
}

// getObjectName includes the uploader, so that concurrent uploads of one key cannot overwrite each other.
func (f mediaFile) getObjectName() string {
	return f.CompanyID + "/" + f.UploaderID + "/" + f.Key
}

// UploadFile stores content under key. A repeated upload by the same user keeps the stored content.
func (s *Service) UploadFile(ctx context.Context, actor access.Actor, key string, content io.Reader, sizeBytes int64) error {
	file := mediaFile{CompanyID: actor.CompanyID, Key: key, UploaderID: actor.UserID, UploadedAt: s.now()}
	if err := s.checkUploader(ctx, file); err != nil {
		return err
	}
	buffered := bufio.NewReader(content)
	if err := checkSignature(key, buffered); err != nil {
		return err
	}
	if err := s.writeIfMissing(ctx, file.getObjectName(), buffered, sizeBytes); err != nil {
		return fmt.Errorf("store media %s: %w", key, err)
	}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&file).Error; err != nil {
		return fmt.Errorf("insert media %s: %w", key, err)
	}
	return s.checkUploader(ctx, file)
}

// OpenFile returns the content of a file that actor may read.
func (s *Service) OpenFile(ctx context.Context, actor access.Actor, key string) (io.ReadSeekCloser, error) {
	errNotFound := apperror.NewNotFound("media %s does not exist", key)
	isReadable, err := s.authorizer.CanReadMedia(ctx, actor, key)
	if err != nil {
		return nil, err
	}
	if !isReadable {
		return nil, errNotFound
	}
	file := mediaFile{CompanyID: actor.CompanyID, Key: key}
	if err := s.db.WithContext(ctx).Take(&file).Error; err != nil {
		return nil, fmt.Errorf("read media %s: %w", key, err)
	}
	content, err := s.store.OpenObject(ctx, file.getObjectName())
	if errors.Is(err, fs.ErrNotExist) {
		return nil, errNotFound
	}
	return content, err
}

func (s *Service) checkUploader(ctx context.Context, file mediaFile) error {
	stored := file
	if err := s.db.WithContext(ctx).Find(&stored).Error; err != nil {
		return fmt.Errorf("read media %s: %w", file.Key, err)
	}
	if stored.UploaderID != file.UploaderID {
		return apperror.NewConflict("duplicate", "key", "media %s was uploaded by another user", file.Key)
	}
	return nil
}

func (s *Service) writeIfMissing(ctx context.Context, name string, content io.Reader, sizeBytes int64) error {
	stored, err := s.store.OpenObject(ctx, name)
	if errors.Is(err, fs.ErrNotExist) {
		return s.store.WriteObject(ctx, name, content, sizeBytes)
	}
	if err != nil {
		return err
	}
	return stored.Close()
}
