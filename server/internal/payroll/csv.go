package payroll

import (
	"bytes"
	"slices"
	"strconv"
	"strings"
)

// dialect is a variant of CSV. encoding/csv cannot write the quoted empty fields that Visma requires.
type dialect struct {
	byteOrderMark, separator, decimalMark, lineEnding string
}

var (
	standardDialect  = dialect{separator: ",", decimalMark: ".", lineEnding: "\n"}
	excelDialect     = dialect{byteOrderMark: "\uFEFF", separator: ";", decimalMark: ",", lineEnding: "\r\n"}
	norwegianDialect = dialect{separator: ";", decimalMark: ",", lineEnding: "\r\n"}
	vismaDialect     = dialect{separator: ";", decimalMark: ".", lineEnding: "\r\n"}
)

// encodeCSV joins fields that formatText, quoteText or formatHundredths has produced.
func (f file) encodeCSV() []byte {
	content := bytes.NewBufferString(f.byteOrderMark)
	for _, fields := range slices.Concat(f.header, f.rows) {
		content.WriteString(strings.Join(fields, f.separator) + f.lineEnding)
	}
	return content.Bytes()
}

func (d dialect) formatHundredths(hundredths int64) string {
	return strings.Replace(strconv.FormatFloat(float64(hundredths)/100, 'f', 2, 64), ".", d.decimalMark, 1)
}

func (d dialect) formatQuantity(quantity Quantity) string {
	return d.formatHundredths(quantity.roundToHundredths())
}

// formatText returns a user's text as one field.
func formatText(text string) string {
	if strings.ContainsAny(text, "\",;\t\r\n") {
		return quoteText(text)
	}
	return escapeFormula(text)
}

func quoteText(text string) string {
	return `"` + strings.ReplaceAll(escapeFormula(text), `"`, `""`) + `"`
}

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	if strings.IndexAny(text, "=+-@\t\r") == 0 {
		return "'" + text
	}
	return text
}
