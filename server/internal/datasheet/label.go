package datasheet

import (
	"regexp"
	"slices"
	"strings"

	"feltvern.no/server/internal/calendar"
)

const (
	// A scanner may stamp a few words on pages that are otherwise images.
	minTextLength = 200
	// These keep the label of a misparsed sheet within the limits of the Chemical schema.
	maxFieldLength    = 1000
	maxStatementCount = 100

	signalWordDanger  = "danger"
	signalWordWarning = "warning"
)

// Label is what sections 1 and 2 of a data sheet state. A field that was not found is empty.
type Label struct {
	Product     string        `json:"product"`
	Supplier    string        `json:"supplier"`
	RevisedOn   calendar.Date `json:"revisedOn,omitempty"`
	SignalWord  string        `json:"signalWord"`
	Pictograms  []string      `json:"pictograms"`
	HStatements []string      `json:"hStatements"`
	PStatements []string      `json:"pStatements"`
}

var (
	captionedSignalWord = regexp.MustCompile(`(?i)(?:signal ?w?ord|varselord|advarselsord)\w*(?: ?\(\w+\))?[\s:"'–-]*(fare|danger|advarsel|warning)\b`)
	signalWordsByText   = map[string]string{"fare": signalWordDanger, "danger": signalWordDanger, "advarsel": signalWordWarning, "warning": signalWordWarning}
)

func parseLabel(pages []page) (Label, error) {
	allLines, body := slices.Concat(pages...), joinPageBodies(pages)
	classification := findSection(body, hazardsHeading)
	if classification == nil && len(joinLines(body)) < minTextLength {
		return Label{}, errScanned
	}
	if classification == nil {
		return Label{}, errNotRecognized
	}
	elements := findSection(body[slices.IndexFunc(body, hazardsHeading.matchesLine):], labelHeading)
	if elements == nil {
		elements = classification
	}
	statements := listStatements(elements, getRightMargin(body))
	// Some sheets print the label's wording without codes.
	if !slices.ContainsFunc(statements, func(s statement) bool { return strings.HasPrefix(s.codes[0], "H") }) {
		statements = append(listClassificationCodes(classification), statements...)
	}
	signalWord := findSignalWord(elements)
	return Label{
		Product:     truncateField(findProduct(body, allLines)),
		Supplier:    truncateField(findSupplier(body)),
		RevisedOn:   findRevisionDate(allLines),
		SignalWord:  signalWord,
		Pictograms:  suggestPictograms(joinLines(elements), statements, signalWord),
		HStatements: formatStatements(statements, statement.isHazard),
		PStatements: formatStatements(statements, func(s statement) bool { return !s.isHazard() }),
	}, nil
}

func findSignalWord(section []line) string {
	if match := captionedSignalWord.FindStringSubmatch(joinLines(section)); match != nil {
		return signalWordsByText[strings.ToLower(match[1])]
	}
	for _, current := range slices.Concat(section...) {
		if signalWord, ok := signalWordsByText[strings.ToLower(current.text)]; ok && !startsInLowerCase(current.text) {
			return signalWord
		}
	}
	return ""
}

// formatStatements drops repeated statements, and a bare code that also appears with its wording.
func formatStatements(statements []statement, isIncluded func(statement) bool) []string {
	texts := []string{}
	for _, current := range statements[:min(len(statements), maxStatementCount)] {
		text := truncateField(current.String())
		isRedundant := current.wording == "" && slices.ContainsFunc(statements, func(other statement) bool {
			return other.wording != "" && slices.Equal(other.codes, current.codes)
		})
		if isIncluded(current) && !isRedundant && !slices.Contains(texts, text) {
			texts = append(texts, text)
		}
	}
	return texts
}

func truncateField(text string) string {
	characters := []rune(text)
	return string(characters[:min(len(characters), maxFieldLength)])
}

func joinLines(lines []line) string {
	return slices.Concat(lines...).String()
}
