package datasheet

import (
	"regexp"
	"slices"
	"strings"
)

const (
	codeNumber      = `\d{3}(?:[FfDd]{2}|[A-Za-z])?\b`
	codePattern     = `(?:EUH ?[0-4]|H ?[2-4]|P ?[1-5])\d\d(?:[FfDd]{2}|[A-Za-z])?\b`
	sequencePattern = `\b` + codePattern + `(?: ?[+/] ?(?:EUH|H|P)? ?` + codeNumber + `)*`
)

var (
	// codeSequence matches one code or a combination, such as "P305 + P351 + P338" or "P302+352".
	codeSequence   = regexp.MustCompile(sequencePattern)
	leadingCodes   = regexp.MustCompile(`^[(\[–-]? ?` + sequencePattern)
	trailingCodes  = regexp.MustCompile(sequencePattern + `[)\].]*$`)
	bracketedCodes = regexp.MustCompile(`[(\[]` + sequencePattern + `[)\]]`)
	codeColumn     = regexp.MustCompile(`^(?:\+ ?)?` + sequencePattern + `(?: ?\+)?$`)
	codeParts      = regexp.MustCompile(`(EUH|H|P)? ?(` + codeNumber + `)`)
)

// listCodes returns the codes of a match of codeSequence, each with its prefix.
func listCodes(sequence string) (codes []string) {
	prefix := ""
	for _, match := range codeParts.FindAllStringSubmatch(sequence, -1) {
		if match[1] != "" {
			prefix = match[1]
		}
		codes = append(codes, prefix+match[2])
	}
	return codes
}

// joinWrappedCodes moves the rest of a combination that wraps within a column of codes up to its first line.
func joinWrappedCodes(lines []line) []line {
	joined := slices.Clone(lines)
	for index := len(joined) - 1; index > 0; index-- {
		upper, lower := joined[index-1][0], joined[index][0]
		isSplit := strings.HasSuffix(upper.text, "+") || strings.HasPrefix(lower.text, "+")
		if isSplit && codeColumn.MatchString(upper.text) && codeColumn.MatchString(lower.text) {
			upper.text += " " + lower.text
			joined[index-1], joined[index] = append(line{upper}, joined[index-1][1:]...), joined[index][1:]
		}
	}
	return slices.DeleteFunc(joined, func(l line) bool { return len(l) == 0 })
}
