package payroll

// file is the content of an export.
type file struct {
	dialect
	header, rows [][]string
	// missingWageKinds lists the kinds of the rows that lack a wage type number.
	missingWageKinds []string
}

func (c *calculation) buildFile(items sums[item]) file {
	if c.request.hasWageTypes() {
		return buildWageFile(c.request, items, c.numbers)
	}
	return buildHourFile(hourFormats[c.request.Format], items, c.numbers)
}
