package recordsync

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
)

// MediaReferrer is a Record that holds media keys. Its readers may read those files,
// and its writer may add only keys that they may read.
type MediaReferrer interface {
	// ListMediaKeys may return empty and repeated keys.
	ListMediaKeys() []string
}

type mediaReference struct {
	CompanyID string `gorm:"primaryKey"`
	Entity    string `gorm:"primaryKey"`
	RecordID  string `gorm:"primaryKey"`
	Key       string `gorm:"primaryKey"`
	IsCurrent bool
}

// CanReadMedia reports whether actor uploaded the file, or may read a record that references it.
func (e *Engine) CanReadMedia(ctx context.Context, actor access.Actor, key string) (bool, error) {
	return e.canReadMedia(e.db.WithContext(ctx), actor, key)
}

func (e *Engine) canReadMedia(db *gorm.DB, actor access.Actor, key string) (bool, error) {
	isUploader, err := hasRows(db.Table("media_files").
		Where("company_id = ? AND key = ? AND uploader_id = ?", actor.CompanyID, key, actor.UserID))
	if isUploader || err != nil {
		return isUploader, err
	}
	var references []mediaReference
	if err := db.Where("company_id = ? AND key = ? AND is_current", actor.CompanyID, key).Find(&references).Error; err != nil {
		return false, fmt.Errorf("read references to media %s: %w", key, err)
	}
	for _, reference := range references {
		entity, ok := e.findEntity(reference.Entity)
		if !ok {
			continue
		}
		isReadable, err := hasRows(newReadableQuery(db, entity, actor).Where("id = ? AND NOT deleted", reference.RecordID))
		if isReadable || err != nil {
			return isReadable, err
		}
	}
	return false, nil
}

// AuthorizeMediaKeys refuses a key that the actor may not read. A key that the record held earlier
// is accepted, since an offline edit can carry a photo that someone has since removed.
func (tx *Tx) AuthorizeMediaKeys(record Record) error {
	keys := listMediaKeys(record)
	if len(keys) == 0 {
		return nil
	}
	var knownKeys []string
	if err := tx.queryMediaReferences(record).Pluck("key", &knownKeys).Error; err != nil {
		return fmt.Errorf("read media references: %w", err)
	}
	for _, key := range keys {
		if slices.Contains(knownKeys, key) {
			continue
		}
		isReadable, err := tx.engine.canReadMedia(tx.DB, tx.Actor, key)
		if err != nil {
			return err
		}
		if !isReadable {
			return apperror.NewInvalid("unknown_media", "", "media %s does not exist", key)
		}
	}
	return nil
}

func (tx *Tx) storeMediaReferences(record Record) error {
	if _, ok := record.(MediaReferrer); !ok {
		return nil
	}
	if err := tx.queryMediaReferences(record).Update("is_current", false).Error; err != nil {
		return fmt.Errorf("update media references: %w", err)
	}
	var references []mediaReference
	for _, key := range listMediaKeys(record) {
		references = append(references, mediaReference{
			CompanyID: tx.Actor.CompanyID, Entity: record.GetEntityName(), RecordID: record.GetMetadata().ID,
			Key: key, IsCurrent: true,
		})
	}
	return insertRows(tx.DB.Clauses(clause.OnConflict{UpdateAll: true}), references)
}

func (tx *Tx) queryMediaReferences(record Record) *gorm.DB {
	return tx.DB.Model(&mediaReference{}).
		Where("company_id = ? AND entity = ? AND record_id = ?", tx.Actor.CompanyID, record.GetEntityName(), record.GetMetadata().ID)
}

// listMediaKeys returns the distinct, non-empty keys of record.
func listMediaKeys(record Record) []string {
	referrer, ok := record.(MediaReferrer)
	if !ok {
		return nil
	}
	keys := slices.Compact(slices.Sorted(slices.Values(referrer.ListMediaKeys())))
	return slices.DeleteFunc(keys, func(key string) bool { return key == "" })
}
