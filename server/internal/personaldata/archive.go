// Package personaldata exports what the server stores about one user.
package personaldata

import (
	"archive/zip"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"slices"

	"gorm.io/gorm"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
)

// MediaOpener returns an *apperror.Error for a file that is missing or that actor may not read.
type MediaOpener interface {
	OpenFile(ctx context.Context, actor access.Actor, key string) (io.ReadSeekCloser, error)
}

// WriteArchive writes a ZIP archive of actor's records and media files to output.
func WriteArchive(ctx context.Context, db *gorm.DB, media MediaOpener, actor access.Actor, output io.Writer) error {
	data, err := readDocument(ctx, db, actor)
	if err != nil {
		return fmt.Errorf("read personal data of user %s: %w", actor.UserID, err)
	}
	archive := zip.NewWriter(output)
	for _, key := range data.listMediaKeys() {
		content, err := media.OpenFile(ctx, actor, key)
		if _, isUnavailable := apperror.As(err); isUnavailable {
			data.UnavailableMediaKeys = append(data.UnavailableMediaKeys, key)
			continue
		}
		if err != nil {
			return fmt.Errorf("open media %s: %w", key, err)
		}
		if err := addMediaFile(archive, key, content); err != nil {
			return fmt.Errorf("archive media %s: %w", key, err)
		}
	}
	if err := addDocument(archive, data); err != nil {
		return fmt.Errorf("archive data.json: %w", err)
	}
	return archive.Close()
}

func (d *document) listMediaKeys() []string {
	keys := slices.Compact(slices.Sorted(slices.Values(d.mediaKeys)))
	return slices.DeleteFunc(keys, func(key string) bool { return key == "" })
}

func addMediaFile(archive *zip.Writer, key string, content io.ReadCloser) error {
	defer content.Close()
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: "media/" + key, Method: zip.Store})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}

func addDocument(archive *zip.Writer, data *document) error {
	entry, err := archive.Create("data.json")
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(entry)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(data)
}
