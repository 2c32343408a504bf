package importer

import (
	"slices"
	"strings"

	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/spreadsheet"
)

const (
	outcomeCreated   = "created"
	outcomeUpdated   = "updated"
	outcomeUnchanged = "unchanged"
	outcomeInvalid   = "invalid"
)

// emptyMarkers are what people and spreadsheets put in a cell that has no value.
var emptyMarkers = []string{"", "-", "–", "—", "?", "n/a", "#n/a", "#i/t", "null", `=""`, `=" "`}

// Row is the outcome of one row of the file. The ImportRow schema describes its fields.
type Row struct {
	RowNumber      int               `json:"rowNumber"`
	Outcome        string            `json:"outcome"`
	Values         map[string]any    `json:"values"`
	PreviousValues map[string]any    `json:"previousValues,omitempty"`
	Errors         []*apperror.Error `json:"errors,omitempty"`
}

func (r *Row) addError(refusal *apperror.Error) {
	r.Outcome, r.Errors, r.PreviousValues = outcomeInvalid, append(r.Errors, refusal), nil
}

// parseRows returns the data rows. Those that are valid so far have no outcome yet.
func parseRows(layout *layout, header *header, today calendar.Date) []*Row {
	rows := []*Row{}
	rowNumbersByKey := map[string]int{}
	for _, source := range header.dataRows {
		if isRepeatedHeader := slices.Equal(source.Cells, header.cells); isRepeatedHeader {
			continue
		}
		row := parseRow(layout, header, source, today)
		key := layout.getKey(row.Values)
		if firstRowNumber, isDuplicate := rowNumbersByKey[key]; isDuplicate {
			row.addError(apperror.NewInvalid("duplicate_row", layout.keyField, "%s %q is also in row %d", layout.keyField, key, firstRowNumber))
		} else if row.Outcome != outcomeInvalid {
			rowNumbersByKey[key] = row.RowNumber
		}
		rows = append(rows, row)
	}
	return rows
}

func parseRow(layout *layout, header *header, source spreadsheet.Row, today calendar.Date) *Row {
	row := &Row{RowNumber: source.Number, Values: fields{}}
	if source.IsMalformed {
		row.addError(apperror.NewInvalid("misplaced_quote", "", "the row is part of a record with a misplaced quotation mark"))
		return row
	}
	// An unquoted delimiter, as in 7,5 between commas, moves every later value to the wrong column.
	if len(source.Cells) > len(header.cells) {
		row.addError(apperror.NewInvalid("extra_cells", "", "the row has %d cells, expected at most %d", len(source.Cells), len(header.cells)))
	}
	for _, column := range layout.columns {
		cell := joinCells(source, header.indexesByField[column.field])
		if cell.Text == "" {
			if column.isRequired {
				row.addError(apperror.NewInvalid("empty_cell", column.field, "%s is empty", column.field))
			}
			continue
		}
		value, errorCode := column.parseCell(cell, today)
		if errorCode != "" {
			value = cell.Text
			row.addError(apperror.NewInvalid(errorCode, column.field, "%s has the invalid value %q", column.field, cell.Text))
		}
		row.Values[column.field] = value
	}
	return row
}

// joinCells returns the cells at indexes as one, leaving out those without a value.
func joinCells(row spreadsheet.Row, indexes []int) (joined spreadsheet.Cell) {
	for _, index := range indexes {
		if index < len(row.Cells) && !slices.Contains(emptyMarkers, strings.ToLower(row.Cells[index].Text)) {
			joined.Text = strings.TrimSpace(joined.Text + " " + row.Cells[index].Text)
			joined.Number = row.Cells[index].Number
		}
	}
	return joined
}

func (l *layout) getKey(record fields) string {
	key, _ := record[l.keyField].(string)
	return strings.ToLower(key)
}
