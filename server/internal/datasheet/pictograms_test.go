package datasheet

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSuggestPictograms(t *testing.T) {
	t.Parallel()
	cases := []struct{ name, codes, signalWord, expected string }{
		{"one code requires two", "H241", signalWordDanger, "GHS01 GHS02"},
		{"a suffix is ignored", "H360Fd", signalWordDanger, "GHS08"},
		{"some codes require none", "H229 H362 H412 EUH066", signalWordWarning, ""},
		{"flammable gas of category 1B has the flame", "H221", signalWordDanger, "GHS02"},
		{"flammable gas of category 2 has none", "H221", signalWordWarning, ""},
		{"GHS06 replaces GHS07", "H301 H336", signalWordDanger, "GHS06"},
		{"GHS05 replaces GHS07 for irritation", "H315 H318", signalWordDanger, "GHS05"},
		{"GHS05 keeps GHS07 for sensitization", "H317 H318", signalWordDanger, "GHS05 GHS07"},
		{"H334 replaces GHS07 for sensitization and irritation", "H315 H317 H319 H334", signalWordDanger, "GHS08"},
		{"H334 keeps GHS07 for the airways", "H334 H335", signalWordDanger, "GHS07 GHS08"},
		{"another GHS08 hazard keeps GHS07", "H304 H315", signalWordDanger, "GHS07 GHS08"},
	}
	for _, testCase := range cases {
		pictograms := suggestPictograms("", []statement{{codes: strings.Fields(testCase.codes)}}, testCase.signalWord)

		assert.Equal(t, testCase.expected, strings.Join(pictograms, " "), testCase.name)
	}
}
