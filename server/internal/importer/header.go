package importer

import (
	"cmp"
	"slices"

	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/spreadsheet"
)

const (
	maxDataRowCount = 10_000
	// maxLeadingRowCount is the number of rows that the header and the titles above it may take.
	maxLeadingRowCount = 20
)

// header is one row of a table, read as the headings of a layout.
type header struct {
	// indexesByField holds the index of each field's column, or of each of its parts.
	indexesByField map[string][]int
	missingFields  []string
	ignoredColumns []string
	cells          []spreadsheet.Cell
	dataRows       []spreadsheet.Row
	isTruncated    bool
}

// findHeader returns the row of content that matches layout best.
func findHeader(layout *layout, content []byte) (*header, error) {
	best := matchHeadings(layout, nil)
	for table, err := range spreadsheet.ReadTables(content, maxLeadingRowCount+maxDataRowCount) {
		if err != nil {
			return nil, err
		}
		for index, row := range table.Rows[:min(len(table.Rows), maxLeadingRowCount)] {
			if candidate := matchHeadings(layout, row.Cells); candidate.isBetterThan(best) {
				best = candidate
				best.dataRows, best.isTruncated = table.Rows[index+1:], table.IsTruncated
			}
		}
	}
	switch {
	case len(best.missingFields) > 0:
		return nil, apperror.NewInvalid("import_missing_column", best.missingFields[0],
			"none of the first %d rows has headings for %v", maxLeadingRowCount, best.missingFields)
	case best.isTruncated || len(best.dataRows) > maxDataRowCount:
		return nil, apperror.NewInvalid("import_too_many_rows", "",
			"the file exceeds %d rows or %d columns", maxDataRowCount, spreadsheet.MaxColumnCount)
	case len(best.dataRows) == 0:
		return nil, apperror.NewInvalid("import_no_rows", "", "the file has no rows below its header")
	}
	return best, nil
}

func (h *header) isBetterThan(other *header) bool {
	return cmp.Or(
		cmp.Compare(len(other.missingFields), len(h.missingFields)),
		cmp.Compare(len(h.indexesByField), len(other.indexesByField)),
		cmp.Compare(len(other.ignoredColumns), len(h.ignoredColumns)),
	) > 0
}

func matchHeadings(layout *layout, cells []spreadsheet.Cell) *header {
	words := make([]string, len(cells))
	for index, cell := range cells {
		words[index] = normalizeWord(cell.Text)
	}
	result := &header{indexesByField: map[string][]int{}, ignoredColumns: []string{}, cells: cells}
	var usedIndexes []int
	for _, column := range layout.columns {
		if indexes := findColumnIndexes(column, words); indexes != nil {
			result.indexesByField[column.field] = indexes
			usedIndexes = append(usedIndexes, indexes...)
		} else if column.isRequired {
			result.missingFields = append(result.missingFields, column.field)
		}
	}
	for index, cell := range cells {
		if cell.Text != "" && !slices.Contains(usedIndexes, index) {
			result.ignoredColumns = append(result.ignoredColumns, cell.Text)
		}
	}
	return result
}

// findColumnIndexes returns nil unless words has the column or all of its parts.
func findColumnIndexes(column column, words []string) (indexes []int) {
	if index := findHeadingIndex(column.headings, words); index >= 0 {
		return []int{index}
	}
	for _, headings := range column.partHeadings {
		indexes = append(indexes, findHeadingIndex(headings, words))
	}
	if slices.Contains(indexes, -1) {
		return nil
	}
	return indexes
}

func findHeadingIndex(headings, words []string) int {
	for _, heading := range headings {
		if index := slices.Index(words, heading); index >= 0 {
			return index
		}
	}
	return -1
}
