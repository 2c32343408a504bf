package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"iter"
	"strings"
	"unicode"

	"golang.org/x/net/html/charset"
)

const (
	delimiters = ";,\t|"
	// maxLineBytes bounds memory: encoding/csv has no field limit, and allocates about 200 bytes for each.
	maxLineBytes = 128 << 10
)

var lineEndings = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func readDelimitedTables(content []byte, maxRowCount int) iter.Seq2[*Table, error] {
	return func(yield func(*Table, error) bool) {
		text, err := decodeText(content)
		if err != nil {
			yield(nil, newUnreadableError(err))
			return
		}
		for _, delimiter := range delimiters {
			if !yield(readDelimitedTable(text, delimiter, maxRowCount), nil) {
				return
			}
		}
	}
}

func decodeText(content []byte) (string, error) {
	// DetermineEncoding reads only 1,024 bytes and ignores their last character,
	// so its sample starts at the first byte outside ASCII and is padded.
	sample := append(bytes.TrimLeftFunc(content, func(character rune) bool { return character <= unicode.MaxASCII }), ' ')
	encoding, _, _ := charset.DetermineEncoding(sample, "text/csv")
	text, err := encoding.NewDecoder().String(string(content))
	if strings.ContainsRune(text, 0) {
		return "", errors.New("the content is binary")
	}
	return lineEndings.Replace(strings.TrimPrefix(text, "\ufeff")), err
}

func cutBeforeOversizedLine(text string) (before string, isCut bool) {
	length := 0
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return text[:length], true
		}
		length += len(line)
	}
	return text, false
}

func readDelimitedTable(text string, delimiter rune, maxRowCount int) *Table {
	text, isCut := cutBeforeOversizedLine(text)
	reader := csv.NewReader(strings.NewReader(text))
	// LazyQuotes stays off: it would silently merge the rows after an unclosed quotation mark into one cell.
	reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
	table := &Table{maxRowCount: maxRowCount}
	for !table.IsTruncated {
		texts, err := reader.Read()
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			for lineNumber := parseError.StartLine; lineNumber <= parseError.Line; lineNumber++ {
				table.appendRow(Row{Number: lineNumber, IsMalformed: true})
			}
			continue
		}
		if err != nil {
			break
		}
		lineNumber, _ := reader.FieldPos(0)
		table.appendRow(Row{Number: lineNumber, Cells: convertToCells(texts)})
	}
	table.IsTruncated = table.IsTruncated || isCut
	return table
}
