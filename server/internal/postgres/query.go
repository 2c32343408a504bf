package postgres

import (
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
)

// NewArray returns values as one query parameter. GORM would expand a slice into one parameter
// for each element, and every length would then be a prepared statement of its own.
func NewArray[T any](values []T) pgtype.Array[T] {
	return pgtype.Array[T]{Elements: values, Dims: []pgtype.ArrayDimension{{Length: int32(len(values)), LowerBound: 1}}, Valid: true}
}

// QueryByIDs selects the rows of query that have one of ids, with one index lookup
// for each. For "id IN", a plan cached while the table was small reads every row of the company.
// query names the model and the rest of the primary key. Add other conditions to the result,
// where they cannot select another index.
func QueryByIDs(query *gorm.DB, ids []string) *gorm.DB {
	err := query.Statement.Parse(query.Statement.Model)
	result := query.Session(&gorm.Session{NewDB: true}).Table(
		"(SELECT found.* FROM unnest(?::uuid[]) requested_id, LATERAL (? LIMIT 1) found) AS "+query.Statement.Table,
		NewArray(ids), query.Where("id = requested_id"))
	_ = result.AddError(err)
	return result
}

// FindFirst returns the first row of query, or nil if it has none.
func FindFirst[T any](query *gorm.DB) (*T, error) {
	var rows []*T
	if err := query.Limit(1).Find(&rows).Error; err != nil || len(rows) == 0 {
		return nil, err
	}
	return rows[0], nil
}

// ScanRows is GORM's Find for many rows: it resolves the fields of T once, not for each value.
// A nullable column requires a pointer, a sql.Scanner or the JSON serializer.
func ScanRows[T any](query *gorm.DB) ([]*T, error) {
	var row, zeroRow T
	model := gorm.Statement{DB: query}
	if err := model.Parse(&row); err != nil {
		return nil, err
	}
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	columns, err := rows.Columns()
	if err != nil {
		return nil, err
	}
	targets := make([]any, len(columns))
	for index, column := range columns {
		field, ok := model.Schema.FieldsByDBName[column]
		if !ok {
			return nil, fmt.Errorf("%T has no field for column %s", row, column)
		}
		targets[index] = field.ReflectValueOf(query.Statement.Context, reflect.ValueOf(&row)).Addr().Interface()
		if field.Serializer != nil {
			targets[index] = jsonColumn{targets[index]}
		}
	}
	var result []*T
	for rows.Next() {
		row = zeroRow
		if err := rows.Scan(targets...); err != nil {
			return nil, err
		}
		result = append(result, new(row))
	}
	return result, rows.Err()
}

type jsonColumn struct {
	target any
}

// Scan implements sql.Scanner.
func (c jsonColumn) Scan(source any) error {
	switch value := source.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(value, c.target)
	}
	return fmt.Errorf("scan JSON: source has type %T, expected []byte", source)
}
