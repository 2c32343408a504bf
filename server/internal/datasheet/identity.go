package datasheet

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

const (
	tradeNames = `handelsnavn(?: eller(?: benevnelse på blandingen)?)?|handelsbetegnelse|produkt ?navn|varenavn|kjemikaliets navn|` +
		`navn på produktet|trade ?name(?: or(?: designation(?: of the mixture)?)?| ?/ ?designation)?|(?:commercial )?product name`
	otherNames = `material(?:ets )?navn|stoff(?:ets )?navn|produktbeskrivelse|navn|material name|substance name|name of the substance|` +
		`product description|(?:ghs )?product identifier|name`
	supplierRoles     = `(?:norsk )?(?:leverandør|distributør|importør|forhandler)(?:ens)?|(?:supplier|distributor|importer)(?:'s)?|supplied by`
	manufacturerRoles = `produsent(?:ens)?|etterfølgende bruker|manufacturer(?:'s)?|producer|downstream user`
	companyWords      = `firma(?:navn)?|foretak(?:snavn)?|selskap(?:snavn|sopplysninger)?|bedrift|navn|(?:og )?adresse|sikkerhetsdatabladet|` +
		`(?:registered )?company|name|(?:and )?address|details|identification|information|(?:safety )?(?:data )?sheet`
	maxValueLineCount = 4
)

var (
	productCaptions = []*regexp.Regexp{newCaption(tradeNames), newCaption(otherNames), newCaption(`(?:1\.1\.? )?(?:produktidentifi\w+|product identifi\w+)`)}
	// A sheet that names several companies is read for the one closest to the buyer.
	supplierCaptions = []*regexp.Regexp{newCaption(supplierRoles), newCaption(manufacturerRoles), newCaption(`firma(?:navn)?|company`)}
	companyCaption   = newCaption(supplierRoles + "|" + manufacturerRoles + "|" + companyWords)
	contactDetail    = regexp.MustCompile(`(?i)@|www\.|^[\d\s+().-]+$|^(?:tlf|tel|telefon|telephone|phone|fax|e-?post|e-?mail)\b|:$`)
	addressSuffix    = regexp.MustCompile(`(?i)\b(ASA?|A/S|AB|ApS|Oy|GmbH|KGaA|Ltd\.?|Limited|Inc\.?|B\.V\.|S\.A\.)(?:,| [*•·|] ).*`)
)

// newCaption matches one or more captions at the start of a cell, as in "Manufacturer/Supplier:".
func newCaption(pattern string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)^(?:(?:` + pattern + `)(?:[ :/]+|$))+`)
}

// findAfterCaption returns the text to the right of and below the first cell that starts with caption.
func findAfterCaption(lines []line, caption *regexp.Regexp) []line {
	for lineIndex, current := range lines {
		cellIndex := slices.IndexFunc(current, func(c cell) bool { return caption.MatchString(c.text) })
		if cellIndex < 0 {
			continue
		}
		following := []line{removePrefix(current[cellIndex:], caption)}
		for _, below := range lines[lineIndex+1 : min(lineIndex+maxValueLineCount, len(lines))] {
			following = append(following, below.dropCellsBefore(current[cellIndex].left))
		}
		return slices.DeleteFunc(following, func(l line) bool { return len(l) == 0 })
	}
	return nil
}

// removePrefix removes the match of prefix from the first cell, and that cell if nothing remains.
func removePrefix(cells line, prefix *regexp.Regexp) line {
	first := cells[0]
	if first.text = strings.TrimLeft(prefix.ReplaceAllString(first.text, ""), cellPrefixes); first.text == "" {
		return cells[1:]
	}
	return append(line{first}, cells[1:]...)
}

// findProduct searches section 1.1, and then allLines, since some sheets name the product only in their header.
func findProduct(body, allLines []line) string {
	for _, lines := range [][]line{findSection(body, productHeading), allLines} {
		for _, caption := range productCaptions {
			if following := findAfterCaption(lines, caption); len(following) > 0 && !isHeading(following[0]) {
				return readWrappedValue(following, getRightMargin(body))
			}
		}
	}
	return ""
}

func readWrappedValue(lines []line, rightMargin float64) string {
	previous := lines[0][0]
	value := previous.text
	for _, current := range lines[1:] {
		next := current[len(current)-1]
		hasOwnCaption := len(current) > 1 && !startsInLowerCase(current[0].text) || strings.Contains(next.text, ":")
		if hasOwnCaption || !next.isAlignedWith(previous) || !isWrapped(previous, next, rightMargin) {
			break
		}
		value, previous = joinWrapped(value, next.text), next
	}
	return value
}

func findSupplier(body []line) string {
	section := findSection(body, supplierHeading)
	if section == nil {
		return findCaptionedCompany(findSection(body, productHeading))
	}
	// The heading's number may be a cell of its own.
	headingLine := section[0]
	for len(headingLine) > 0 && supplierHeading.MatchString(headingLine[0].text) {
		headingLine = removePrefix(headingLine, supplierHeading.Regexp)
	}
	lines := append([]line{headingLine}, section[1:]...)
	return cmp.Or(findCaptionedCompany(lines), findFirstCompany(lines))
}

func findCaptionedCompany(lines []line) string {
	for _, caption := range supplierCaptions {
		if name := findFirstCompany(findAfterCaption(lines, caption)); name != "" {
			return name
		}
	}
	return ""
}

func findFirstCompany(lines []line) string {
	for _, current := range slices.Concat(lines...) {
		if name := companyCaption.ReplaceAllString(current.text, ""); name != "" && !contactDetail.MatchString(name) {
			return strings.TrimSuffix(addressSuffix.ReplaceAllString(name, "$1"), ",")
		}
	}
	return ""
}
