package datasheet

import (
	"regexp"
	"slices"
)

// heading matches the first line of a section or subsection of REACH annex II.
type heading struct{ *regexp.Regexp }

const sectionWord = `(?:(?:avsnitt|seksjon|del|punkt|kapittel|section) ?)?`

var (
	productHeading = newHeading(`1\.1\b\.? ?(?:produkt\w*(?: identifi\w+)?|product identifi\w+|identifi\w+ (?:av|of) [\w /]+)?` +
		`|` + sectionWord + `0?1\b[ .:–-]*(?:\w+ ){0,4}identifi.*|produktidentifi\w+|product identifi\w+`)
	usesHeading     = newHeading(`1\.2\.? |relevante?,? identifi|identifiserte relevante`)
	supplierHeading = newHeading(`(?:1\.3\.? ?)?(?:(?:nærmere )?(?:opplysninger|detaljer|informasjon|details) (?:om|of|on|about) .*(?:leverandør|supplier)[^:]*)` +
		`|1\.3\.?(?: |$)`)
	emergencyHeading    = newHeading(`1\.4\.? `)
	hazardsHeading      = newHeading(sectionWord + `0?2\b[ .:–-]*(?:\w+ ){0,2}(?:fare|hazard|risikoid)`)
	labelHeading        = newHeading(`(?:2\.\d\.? ?)?(?:(?:ghs|clp)[ -])?(?:merkings?element|merkeelement|etikett?element|label ?element)[^:]*|2\.2\.? `)
	otherHazardsHeading = newHeading(`2\.3\.? ?\pL|andre farer|other hazards|hazards not otherwise|reduced label|redusert merking`)
	compositionHeading  = newHeading(sectionWord + `0?3\b[ .:–-]*(?:\w+ ){0,3}(?:sammensetning|composition)`)

	// versionRow matches a page header that starts with a version and a date, such as "1.3 17.09.2024".
	versionRow = regexp.MustCompile(`^\d+\.\d+ \d`)

	orderedHeadings = []heading{
		productHeading, usesHeading, supplierHeading, emergencyHeading, hazardsHeading, labelHeading, otherHazardsHeading, compositionHeading,
	}
)

func newHeading(pattern string) heading {
	return heading{regexp.MustCompile(`(?i)^(?:` + pattern + `)`)}
}

func (h heading) matchesLine(current line) bool {
	text := current.String()
	return h.MatchString(text) && !versionRow.MatchString(text)
}

func isHeading(current line) bool {
	return slices.ContainsFunc(orderedHeadings, func(h heading) bool { return h.matchesLine(current) })
}

// findSection returns the lines from start up to any later heading, or nil if start is missing.
func findSection(lines []line, start heading) []line {
	startIndex := slices.IndexFunc(lines, start.matchesLine)
	if startIndex < 0 {
		return nil
	}
	section := lines[startIndex:]
	for _, later := range orderedHeadings[slices.Index(orderedHeadings, start)+1:] {
		if endIndex := slices.IndexFunc(section, later.matchesLine); endIndex > 0 {
			section = section[:endIndex]
		}
	}
	return section
}
