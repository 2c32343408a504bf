// Package spreadsheet reads the cells of CSV and XLSX files.
package spreadsheet

import (
	"bytes"
	"iter"
	"strings"

	"golang.org/x/text/unicode/norm"

	"feltvern.no/server/internal/apperror"
)

// MaxColumnCount is the number of columns beyond which a table is truncated.
const MaxColumnCount = 200

var (
	zipSignature = []byte("PK\x03\x04")
	// Text that is copied from mail and web pages carries these invisible characters.
	invisibleCharacters = strings.NewReplacer("\x00", "", "\u200b", "", "\u200e", "", "\u202a", "", "\u202c", "", "\ufeff", "", "\u00ad", "")
)

// Cell is the content of one cell.
type Cell struct {
	// Text is what the spreadsheet displays, on one line and without surrounding space.
	Text string
	// Number is set if a workbook displays a number differently from how it stores it.
	Number *FormattedNumber
}

// Row is a row that is not empty. Its last cell is not empty either.
type Row struct {
	// Number counts from 1 and includes empty rows.
	Number int
	Cells  []Cell
	// IsMalformed is set for a CSV record with a misplaced quotation mark. It has no cells.
	IsMalformed bool
}

// Table holds the rows of a worksheet or a CSV file.
type Table struct {
	Rows []Row
	// IsTruncated is set if reading stopped at the row or column limit.
	IsTruncated bool
	maxRowCount int
}

// ReadTables yields each table that content may hold, cut at maxRowCount rows: one for each worksheet
// of a workbook, or one for each delimiter of a CSV file. The caller picks one by its header.
func ReadTables(content []byte, maxRowCount int) iter.Seq2[*Table, error] {
	if bytes.HasPrefix(content, zipSignature) {
		return readWorksheets(content, maxRowCount)
	}
	return readDelimitedTables(content, maxRowCount)
}

func (t *Table) appendRow(row Row) {
	switch {
	case len(row.Cells) == 0 && !row.IsMalformed:
	case len(t.Rows) == t.maxRowCount || len(row.Cells) > MaxColumnCount:
		t.IsTruncated = true
	default:
		t.Rows = append(t.Rows, row)
	}
}

func convertToCells(texts []string) []Cell {
	for len(texts) > 0 && cleanText(texts[len(texts)-1]) == "" {
		texts = texts[:len(texts)-1]
	}
	cells := make([]Cell, min(len(texts), MaxColumnCount+1))
	for index := range cells {
		cells[index].Text = cleanText(texts[index])
	}
	return cells
}

func cleanText(text string) string {
	return norm.NFC.String(strings.Join(strings.Fields(invisibleCharacters.Replace(text)), " "))
}

func newUnreadableError(cause error) error {
	return apperror.NewInvalid("import_unreadable", "", "the file is neither CSV nor an unencrypted XLSX workbook: %v", cause)
}
