package datasheet

import (
	"regexp"
	"slices"
	"strings"
)

// Text that starts this many points from the section's heading is in a column of values.
const minValueColumnIndent = 80.0

var (
	// Each of these starts a caption, whatever follows it before a colon.
	captionOpenings = `faresetning|fareutsagn|fareerklæring|farehenvisning|redegjørelser? om fare|sikkerhetssetning|sikkerhetsutsagn|` +
		`forsiktighets|(?:anbefalte )?forholdsreg|supplerende|tilleggs|ytterligere (?:merk|oppl|info)|annen merk|spesiell|særskilt merk|` +
		`farlige? (?:ingrediens|komponent|innhold)|farebestemmende|risikobestemmende|farepiktogram|signalord|varselord|(?:EU)?[HP]-setning|` +
		`(?:ghs |clp |eu specific )?hazard (?:statement|pictogram)|hazard(?:ous|-determining) (?:ingredient|component)|precautionary (?:statement|phrase)|` +
		`supplement|additional (?:label|info|eu)|special (?:provision|label|pack)|signal word`
	// Each of these is a caption only on its own, or before a colon.
	captionWords = `genere(?:lt|lle?)|forebygg(?:ing|ende|else)|tiltak|respons|reaksjon|svar|lagring|oppbevaring|avhending|disponering|deponering|` +
		`avfall\pL*|(?:fysiske |helse|miljø)farer|general|prevention|response|storage|disposal|(?:physical|health|environmental) hazards`

	labelCaption = regexp.MustCompile(`(?i)^(?:(?:` + captionOpenings + `)[^:]*|` + captionWords + `)(?: ?:|$)`)
	emptyValue   = regexp.MustCompile(`(?i)^(?:[–-]+|ingen|none|ikke (?:relevant|aktuelt|anvendelig|kjent|tildelt)|not (?:applicable|available|assigned))\.?$`)
	sentenceEnd  = regexp.MustCompile(`[.!)\]]$`)
)

// paragraph is text with its line breaks removed. It may hold several statements.
type paragraph struct {
	text     string
	left     float64
	lastLine cell
	// isInterrupted is set if a caption has appeared since lastLine.
	isInterrupted bool
}

type paragraphBuilder struct {
	paragraphs              []*paragraph
	leftMargin, rightMargin float64
}

// listParagraphs returns the text of a section without its captions. lines[0] is its heading.
func listParagraphs(lines []line, rightMargin float64) []string {
	builder := paragraphBuilder{leftMargin: lines[0][0].left, rightMargin: rightMargin}
	for _, current := range joinWrappedCodes(lines) {
		// Some sheets repeat the heading of section 2 on each of its pages.
		if !hazardsHeading.matchesLine(current) {
			builder.addLine(current)
		}
	}
	texts := make([]string, len(builder.paragraphs))
	for index, built := range builder.paragraphs {
		texts[index] = built.text
	}
	return texts
}

func (b *paragraphBuilder) addLine(current line) {
	open := &paragraph{}
	if len(b.paragraphs) > 0 {
		open = b.paragraphs[len(b.paragraphs)-1]
	}
	values := removeCaptions(current, open.left)
	open.isInterrupted = open.isInterrupted || values.String() != current.String()
	if len(values) == 0 {
		return
	}
	next := values.mergeCells()
	if open.text != "" && b.isContinuation(open, next) {
		open.text, open.lastLine, open.isInterrupted = joinWrapped(open.text, next.text), next, false
	} else {
		b.paragraphs = append(b.paragraphs, &paragraph{text: next.text, left: next.left, lastLine: next})
	}
}

// removeCaptions drops a known caption, and the cells that stand to the left of a value at valueLeft.
func removeCaptions(current line, valueLeft float64) line {
	if index := slices.IndexFunc(current, cell{left: valueLeft}.isAlignedWith); index > 0 && !leadingCodes.MatchString(current[0].text) {
		current = current[index:]
	}
	caption := labelCaption.FindString(current[0].text)
	if caption == "" || startsInLowerCase(caption) || codeSequence.MatchString(caption) {
		return current
	}
	return removePrefix(current, labelCaption)
}

func (b *paragraphBuilder) isContinuation(open *paragraph, next cell) bool {
	isMidSentence := !sentenceEnd.MatchString(open.text)
	switch {
	case strings.HasSuffix(open.text, "+") || strings.HasPrefix(next.text, "+"):
		return true
	case leadingCodes.MatchString(next.text):
		// A code in brackets may be the wrapped end of the wording before it.
		return strings.ContainsAny(next.text[:1], "([") && !open.isInterrupted && !leadingCodes.MatchString(open.text)
	case emptyValue.MatchString(next.text) || next.left < open.left-alignmentTolerance:
		return false
	case open.isInterrupted:
		return isMidSentence && startsInLowerCase(next.text)
	case codeColumn.MatchString(open.text) || startsInLowerCase(next.text):
		return true
	default:
		isHanging := next.left > open.left+alignmentTolerance
		isInValueColumn := open.left > b.leftMargin+minValueColumnIndent
		return isHanging || isInValueColumn || isWrapped(open.lastLine, next, b.rightMargin)
	}
}
