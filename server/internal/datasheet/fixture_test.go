package datasheet

import (
	"os"
	"regexp"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

const (
	fixtureCharacterWidth = 6
	fixtureLineHeight     = 12
)

// layOutText sets text in a monospaced font. A line of three hyphens starts a new page.
func layOutText(text string) (pages []page) {
	wordPattern := regexp.MustCompile(`\S+`)
	measureWidth := func(text string) float64 { return float64(utf8.RuneCountInString(text) * fixtureCharacterWidth) }
	for pageText := range strings.SplitSeq(text, "\n---\n") {
		var words []word
		for rowIndex, row := range strings.Split(pageText, "\n") {
			for _, match := range wordPattern.FindAllStringIndex(row, -1) {
				words = append(words, word{
					cell: cell{text: row[match[0]:match[1]], left: measureWidth(row[:match[0]]), right: measureWidth(row[:match[1]])},
					y:    float64(rowIndex * fixtureLineHeight), height: fixtureLineHeight,
				})
			}
		}
		pages = append(pages, layOutWords(words))
	}
	return pages
}

// ReadFixture returns the text of a fictitious data sheet.
func ReadFixture(t testing.TB, name string) string {
	t.Helper()
	content, err := os.ReadFile("testdata/" + name + ".txt")
	require.NoError(t, err)
	return string(content)
}
