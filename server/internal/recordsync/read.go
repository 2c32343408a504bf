package recordsync

import (
	"database/sql"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/postgres"
)

// conflictColumns are the columns of Metadata that only a write needs.
var conflictColumns = []string{"writer", "writer_version", "previous_writer_version", "modified_at"}

// bindCondition binds @userID in a ReadAccess condition. The empty condition selects nothing.
func bindCondition(condition string, userID any) clause.Expression {
	if condition == "" {
		return gorm.Expr("FALSE")
	}
	return clause.NamedExpr{SQL: "(" + condition + ")", Vars: []any{sql.Named("userID", userID)}}
}

// newReadableQuery selects the records and tombstones of entity that reader may read.
func newReadableQuery(db *gorm.DB, entity Entity, reader access.Actor) *gorm.DB {
	return limitToReadable(entity.newQuery(db, reader.CompanyID).Omit(conflictColumns...), entity.getReadAccess(), reader)
}

func limitToReadable(query *gorm.DB, read ReadAccess, reader access.Actor) *gorm.DB {
	if reader.HasRole(read.Role) {
		return query
	}
	return query.Where(bindCondition(read.Condition, reader.UserID))
}

func (e *typedEntity[T, R]) newQuery(db *gorm.DB, companyID string) *gorm.DB {
	return db.Model(new(T)).Where("company_id = ?", companyID)
}

// findRecords runs query and redacts the records for reader.
func (e *typedEntity[T, R]) findRecords(query *gorm.DB, reader access.Actor) ([]Record, error) {
	rows, err := postgres.ScanRows[T](query)
	if err != nil {
		return nil, fmt.Errorf("read %s records: %w", e.name, err)
	}
	records := make([]Record, len(rows))
	for index, row := range rows {
		e.redactRecord(reader, row)
		records[index] = R(row)
	}
	return records, nil
}

func (e *typedEntity[T, R]) redactRecord(reader access.Actor, record *T) {
	if e.Redact != nil {
		e.Redact(reader, record)
	}
}

func (e *typedEntity[T, R]) redactJSON(encoded json.RawMessage, reader access.Actor) (json.RawMessage, error) {
	var record T
	if err := json.Unmarshal(encoded, &record); err != nil {
		return nil, fmt.Errorf("decode stored %s: %w", e.name, err)
	}
	e.redactRecord(reader, &record)
	return json.Marshal(&record)
}

func hasRows(query *gorm.DB) (bool, error) {
	var rowCount int64
	err := query.Count(&rowCount).Error
	return rowCount > 0, err
}
