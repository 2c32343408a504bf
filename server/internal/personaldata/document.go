package personaldata

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/recordsync"
)

// document is the content of data.json.
type document struct {
	// Records is keyed by the name of a section.
	Records              map[string][]exportedRecord `json:"records"`
	UnavailableMediaKeys []string                    `json:"unavailableMediaKeys,omitempty"`
	mediaKeys            []string
}

type exportedRecord struct {
	Record recordsync.Record `json:"record"`
	// IsDeleted marks a tombstone, whose content the server still stores.
	IsDeleted bool                        `json:"isDeleted,omitempty"`
	Revisions []recordsync.RecordRevision `json:"revisions,omitempty"`
}

// section selects one user's records of one entity.
type section[R recordsync.Record] struct {
	// name defaults to the name of the entity.
	name string
	// condition is SQL over the entity's table, in which @userID is the user's id.
	condition string
	// redact removes other people's data from a shared record. Revisions are exported only
	// without it, since they hold the unredacted content.
	redact func(record R, userID string)
}

type sectionReader interface {
	addRecords(db *gorm.DB, actor access.Actor, data *document) error
}

func readDocument(ctx context.Context, db *gorm.DB, actor access.Actor) (*document, error) {
	data := &document{Records: map[string][]exportedRecord{}}
	err := db.WithContext(ctx).Transaction(func(snapshot *gorm.DB) error {
		companyDB := snapshot.Where("company_id = ?", actor.CompanyID).Session(&gorm.Session{})
		for _, reader := range sections {
			if err := reader.addRecords(companyDB, actor, data); err != nil {
				return err
			}
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return data, err
}

func (s section[R]) addRecords(db *gorm.DB, actor access.Actor, data *document) error {
	var model R
	entity := model.GetEntityName()
	var records []R
	query := db.Model(&records).Where("("+s.condition+")", sql.Named("userID", actor.UserID)).Session(&gorm.Session{})
	if err := query.Order("sync_version").Find(&records).Error; err != nil {
		return fmt.Errorf("read %s records: %w", entity, err)
	}
	var recordHistory history
	if s.redact == nil {
		if err := recordHistory.readFrom(db.Where("entity = ? AND record_id IN (?)", entity, query.Select("id"))); err != nil {
			return fmt.Errorf("read %s history: %w", entity, err)
		}
	}
	data.mediaKeys = append(data.mediaKeys, recordHistory.mediaKeys...)
	exported := make([]exportedRecord, len(records))
	for index, record := range records {
		if s.redact != nil {
			s.redact(record, actor.UserID)
		}
		if referrer, ok := any(record).(recordsync.MediaReferrer); ok {
			data.mediaKeys = append(data.mediaKeys, referrer.ListMediaKeys()...)
		}
		metadata := record.GetMetadata()
		exported[index] = exportedRecord{Record: record, IsDeleted: metadata.Deleted, Revisions: recordHistory.revisionsByID[metadata.ID]}
	}
	data.Records[cmp.Or(s.name, entity)] = exported
	return nil
}
