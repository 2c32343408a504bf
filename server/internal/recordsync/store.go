package recordsync

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"feltvern.no/server/internal/postgres"
)

// insertBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 500

// QueryRecords starts a query over the company's records, tombstones excluded.
func (tx *Tx) QueryRecords() *gorm.DB {
	return tx.DB.Where("company_id = ? AND NOT deleted", tx.Actor.CompanyID)
}

// FindRecord returns the company's record or tombstone with the given id, or nil if there is none.
func FindRecord[T any](tx *Tx, id string) (*T, error) {
	return postgres.FindFirst[T](tx.DB.Where("company_id = ? AND id = ?", tx.Actor.CompanyID, id))
}

// FindReferencedRecord is FindRecord for the id in a payload's field. An unknown id is a refusal.
func FindReferencedRecord[T any](tx *Tx, field, id string) (*T, error) {
	record, err := FindRecord[T](tx, id)
	if err != nil {
		return nil, fmt.Errorf("read the record of %s %s: %w", field, id, err)
	}
	if record == nil {
		return nil, NewUnknownReferenceError(field, id)
	}
	return record, nil
}

// FindRecords returns the company's records and tombstones with the given distinct ids.
func FindRecords[T any](tx *Tx, ids []string) ([]*T, error) {
	query := tx.DB.Model(new(T)).Where("company_id = ?", tx.Actor.CompanyID)
	return postgres.ScanRows[T](postgres.QueryByIDs(query, ids))
}

// SaveRecords stores records that the server derived, each under a new version.
// Such a write does not make a client's write concurrent and appends no revision.
func SaveRecords[R Record](tx *Tx, records ...R) error {
	for _, record := range records {
		tx.assignVersion(record)
	}
	return upsertRecords(tx, records)
}

func (tx *Tx) assignVersion(record Record) {
	tx.counter.Version++
	tx.counter.EntityVersions[record.GetEntityName()] = tx.counter.Version
	metadata := record.GetMetadata()
	metadata.CompanyID, metadata.Version = tx.Actor.CompanyID, tx.counter.Version
}

func upsertRecords[R Record](tx *Tx, records []R) error {
	for _, record := range records {
		if err := tx.storeMediaReferences(record); err != nil {
			return err
		}
	}
	return insertRows(tx.DB.Clauses(clause.OnConflict{UpdateAll: true}), records)
}

func insertRows[T any](db *gorm.DB, rows []T) error {
	return db.CreateInBatches(rows, insertBatchSize).Error
}
