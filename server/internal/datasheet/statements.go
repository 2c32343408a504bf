package datasheet

import "strings"

const (
	wordingPrefixes = " :;,.)]–-"
	wordingSuffixes = " :;,([–-"
)

// statement is an H, EUH or P statement. A combined one has several codes.
type statement struct {
	codes   []string
	wording string
}

func (s statement) String() string {
	return strings.TrimSpace(strings.Join(s.codes, "+") + " " + s.wording)
}

func (s statement) isHazard() bool {
	return !strings.HasPrefix(s.codes[0], "P")
}

func listStatements(section []line, rightMargin float64) (statements []statement) {
	for _, text := range listParagraphs(section, rightMargin) {
		statements = append(statements, splitParagraph(text)...)
	}
	for index := 1; index < len(statements); index++ {
		moveUnfinishedSentence(&statements[index-1], &statements[index])
	}
	return statements
}

// splitParagraph gives each code the wording after it or, where codes follow their wording, before it.
func splitParagraph(text string) (statements []statement) {
	texts := codeSequence.Split(text, -1)
	wordings := texts[1:]
	endsInCodes := trailingCodes.MatchString(text) && strings.HasSuffix(strings.TrimRight(texts[0], wordingSuffixes), ".")
	if !leadingCodes.MatchString(text) && (endsInCodes || bracketedCodes.MatchString(text)) {
		wordings = texts
	}
	for index, sequence := range codeSequence.FindAllString(text, -1) {
		wording := strings.TrimRight(strings.TrimLeft(wordings[index], wordingPrefixes), wordingSuffixes)
		statements = append(statements, statement{codes: listCodes(sequence), wording: wording})
	}
	return statements
}

// moveUnfinishedSentence repairs a table whose codes are centred vertically, where the first line
// of a wording comes before its code.
func moveUnfinishedSentence(previous, next *statement) {
	endIndex := strings.LastIndex(previous.wording, ". ")
	if endIndex >= 0 && !sentenceEnd.MatchString(previous.wording) && startsInLowerCase(next.wording) {
		next.wording = joinWrapped(previous.wording[endIndex+len(". "):], next.wording)
		previous.wording = previous.wording[:endIndex+len(".")]
	}
}

// listClassificationCodes returns the hazard codes of section 2.1 without wording, which is mixed with other columns there.
func listClassificationCodes(section []line) (statements []statement) {
	for _, sequence := range codeSequence.FindAllString(joinLines(section), -1) {
		statements = append(statements, statement{codes: listCodes(sequence)})
	}
	return statements
}
