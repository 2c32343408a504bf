package recordsync

import (
	"database/sql"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"feltvern.no/server/internal/access"
)

// bindCondition binds @userID in a ReadAccess condition. The empty condition selects nothing.
func bindCondition(condition string, userID any) clause.Expression {
	if condition == "" {
		return gorm.Expr("FALSE")
	}
	return clause.NamedExpr{SQL: "(" + condition + ")", Vars: []any{sql.Named("userID", userID)}}
}

// newReadableQuery selects the records and tombstones of entity that reader may read.
func newReadableQuery(db *gorm.DB, entity Entity, reader access.Actor) *gorm.DB {
	query := entity.newQuery(db, reader.CompanyID)
	read := entity.getReadAccess()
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
	var rows []*T
	if err := query.Find(&rows).Error; err != nil {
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
