package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"iter"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"feltvern.no/server/internal/apperror"
)

const (
	maxUnpackedBytes  = 50 << 20
	maxWorksheetCount = 10
)

// FormattedNumber is the stored value of a cell that has a number or date format.
type FormattedNumber struct {
	Value         float64
	uses1904Epoch bool
}

// ToTime interprets the value as a date of its workbook.
func (n *FormattedNumber) ToTime() (time.Time, error) {
	return excelize.ExcelDateToTime(n.Value, n.uses1904Epoch)
}

func readWorksheets(content []byte, maxRowCount int) iter.Seq2[*Table, error] {
	return func(yield func(*Table, error) bool) {
		workbook, err := openWorkbook(content)
		if err != nil {
			yield(nil, err)
			return
		}
		defer workbook.Close()
		names := workbook.GetSheetList()
		for _, name := range names[:min(len(names), maxWorksheetCount)] {
			if isVisible, _ := workbook.GetSheetVisible(name); !isVisible {
				continue
			}
			table, err := readWorksheet(workbook, name, maxRowCount)
			if err != nil {
				err = newUnreadableError(err)
			}
			if !yield(table, err) {
				return
			}
		}
	}
}

// openWorkbook checks the unpacked size itself, because the error of excelize's limit has no type.
func openWorkbook(content []byte) (*excelize.File, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, newUnreadableError(err)
	}
	remainingBytes := uint64(maxUnpackedBytes)
	for _, file := range archive.File {
		if file.UncompressedSize64 > remainingBytes {
			return nil, apperror.New(http.StatusRequestEntityTooLarge, "import_too_large", "",
				"the workbook exceeds %d bytes when unpacked", maxUnpackedBytes)
		}
		remainingBytes -= file.UncompressedSize64
	}
	// With equal limits, excelize unpacks nothing to temporary files.
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnpackedBytes, UnzipXMLSizeLimit: maxUnpackedBytes})
	if err != nil {
		return nil, newUnreadableError(err)
	}
	removeFractionFormats(workbook)
	return workbook, nil
}

// removeFractionFormats displays 7 1/2 as 7.5, because excelize 2.11.1 never returns from
// formatting NaN or an infinity as a fraction.
func removeFractionFormats(workbook *excelize.File) {
	const generalID, oneDigitFractionID, twoDigitFractionID = 0, 12, 13
	if formats := workbook.Styles.NumFmts; formats != nil {
		for _, format := range formats.NumFmt {
			if code := format.FormatCode + format.FormatCode16; strings.Contains(code, "/") && strings.Contains(code, "?") {
				format.FormatCode, format.FormatCode16 = "General", ""
			}
		}
	}
	if styles := workbook.Styles.CellXfs; styles != nil {
		for _, style := range styles.Xf {
			if id := style.NumFmtID; id != nil && (*id == oneDigitFractionID || *id == twoDigitFractionID) {
				*id = generalID
			}
		}
	}
}

// readWorksheet runs two iterators in step, because one yields either displayed or stored values.
func readWorksheet(workbook *excelize.File, name string, maxRowCount int) (*Table, error) {
	properties, propertiesError := workbook.GetWorkbookProps()
	displayedRows, displayedError := workbook.Rows(name)
	storedRows, storedError := workbook.Rows(name)
	if err := errors.Join(propertiesError, displayedError, storedError); err != nil {
		return nil, err
	}
	uses1904Epoch := properties.Date1904 != nil && *properties.Date1904
	table := &Table{maxRowCount: maxRowCount}
	for rowNumber := 1; !table.IsTruncated && displayedRows.Next() && storedRows.Next(); rowNumber++ {
		texts, displayedError := displayedRows.Columns()
		storedValues, storedError := storedRows.Columns(excelize.Options{RawCellValue: true})
		if err := errors.Join(displayedError, storedError); err != nil {
			return nil, err
		}
		cells := convertToCells(texts)
		for index := range min(len(cells), len(storedValues)) {
			if value, err := strconv.ParseFloat(storedValues[index], 64); err == nil && storedValues[index] != texts[index] {
				cells[index].Number = &FormattedNumber{Value: value, uses1904Epoch: uses1904Epoch}
			}
		}
		table.appendRow(Row{Number: rowNumber, Cells: cells})
	}
	return table, errors.Join(displayedRows.Close(), storedRows.Close())
}
