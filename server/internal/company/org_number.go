package company

import (
	"regexp"
	"strings"

	"feltvern.no/server/internal/apperror"
)

var (
	orgNumberPattern = regexp.MustCompile(`^(?i:NO)?(\d{9})(?i:MVA)?$`)
	// The last weight is the check digit's: the weighted sum of a valid number is divisible by 11.
	orgNumberWeights = [...]int{3, 2, 7, 6, 5, 4, 3, 2, 1}
)

// ParseOrgNumber returns the nine digits of a Norwegian organisation number,
// which may be written with spaces or as a VAT number.
func ParseOrgNumber(text string) (string, error) {
	match := orgNumberPattern.FindStringSubmatch(strings.Join(strings.Fields(text), ""))
	if match == nil || !hasValidCheckDigit(match[1]) {
		return "", apperror.NewInvalid("invalid_org_number", "orgNumber",
			"orgNumber is %q, expected nine digits with a modulus 11 check digit", text)
	}
	return match[1], nil
}

func hasValidCheckDigit(digits string) bool {
	weightedSum := 0
	for index, weight := range orgNumberWeights {
		weightedSum += weight * int(digits[index]-'0')
	}
	return weightedSum%11 == 0
}
