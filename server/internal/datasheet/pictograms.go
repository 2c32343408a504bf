package datasheet

import (
	"regexp"
	"slices"
	"strings"
)

// The codes that require each pictogram under annex I of the CLP regulation, without letter suffixes.
// GHS07 is missing because it depends on the others.
var codesByPictogram = map[string]string{
	"GHS01": "H200 H201 H202 H203 H204 H240 H241",
	"GHS02": "H206 H207 H208 H220 H222 H223 H224 H225 H226 H228 H230 H231 H232 H241 H242 H250 H251 H252 H260 H261",
	"GHS03": "H270 H271 H272",
	"GHS04": "H280 H281",
	"GHS05": "H290 H314 H318",
	"GHS06": "H300 H301 H310 H311 H330 H331",
	"GHS08": "H304 H334 H340 H341 H350 H351 H360 H361 H370 H371 H372 H373",
	"GHS09": "H400 H410 H411",
}

var pictogramName = regexp.MustCompile(`GHS ?(0[1-9])\b`)

// suggestPictograms returns the pictograms that labelText names or, since most sheets show
// only images, those that the statements require.
func suggestPictograms(labelText string, statements []statement, signalWord string) []string {
	pictograms := []string{}
	for _, match := range pictogramName.FindAllStringSubmatch(labelText, -1) {
		pictograms = append(pictograms, "GHS"+match[1])
	}
	if len(pictograms) == 0 {
		pictograms = append(pictograms, derivePictograms(statements, signalWord)...)
	}
	slices.Sort(pictograms)
	return slices.Compact(pictograms)
}

func derivePictograms(statements []statement, signalWord string) (pictograms []string) {
	isStated := map[string]bool{}
	for _, current := range statements {
		for _, code := range current.codes {
			isStated[strings.TrimRight(code, "DFdfi")] = true
		}
	}
	hasAnyCode := func(codes string) bool {
		return slices.ContainsFunc(strings.Fields(codes), func(code string) bool { return isStated[code] })
	}
	for pictogram, codes := range codesByPictogram {
		if hasAnyCode(codes) {
			pictograms = append(pictograms, pictogram)
		}
	}
	// H221 has the flame only in category 1B, whose signal word is Danger.
	if isStated["H221"] && signalWord == signalWordDanger {
		pictograms = append(pictograms, "GHS02")
	}
	// Article 26 omits GHS07 where a more severe pictogram covers the same hazard.
	isIrritant := hasAnyCode("H315 H319") && !slices.Contains(pictograms, "GHS05")
	isIrritantOrSensitizer := (isIrritant || isStated["H317"]) && !isStated["H334"]
	if (isIrritantOrSensitizer || hasAnyCode("H302 H312 H332 H335 H336 H420")) && !slices.Contains(pictograms, "GHS06") {
		pictograms = append(pictograms, "GHS07")
	}
	return pictograms
}
