package importer

import (
	"strings"

	"gorm.io/gorm"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/project"
)

// layout describes the file from which one entity is imported.
type layout struct {
	entity      string
	minimumRole access.Role
	columns     []column
	// keyField identifies the stored record that a row updates, in any letter case.
	keyField string
	// assignedField, if set, is a unique field that the server fills in where a row omits it.
	assignedField string
	defaults      fields
	findRecords   func(query *gorm.DB) ([]fields, error)
	// markConflicts, if set, invalidates the rows that would be refused because of another record.
	markConflicts func(db *gorm.DB, storedRecords []fields, writes []rowWrite) error
}

// fields holds a record as in the API.
type fields = map[string]any

// column describes one field. Headings are spelled as normalizeWord returns them, preferred first.
type column struct {
	field    string
	headings []string
	// partHeadings name the columns that are joined if the file has none of headings.
	partHeadings [][]string
	isRequired   bool
	parseCell    cellParser
}

var userLayout = &layout{
	entity: "user", minimumRole: access.Admin, keyField: "email", assignedField: "employeeNumber",
	defaults:    fields{"role": "worker", "active": true},
	findRecords: findRecords[company.User], markConflicts: markUserConflicts,
	columns: []column{
		{field: "name", isRequired: true, parseCell: parseText,
			headings: strings.Fields("navn name fulltnavn fullname ansattnavn employeename"),
			partHeadings: [][]string{
				strings.Fields("fornavn firstname givenname"),
				strings.Fields("etternavn lastname surname familyname"),
			}},
		{field: "email", isRequired: true, parseCell: parseEmail,
			headings: strings.Fields("epost epostadresse email emailaddress emailadresse mail mailadresse")},
		{field: "phone", parseCell: parseIdentifier,
			headings: strings.Fields("mobil mobilnr mobilnummer mobiltelefon mobile mobilephone mobilenumber telefon telefonnr telefonnummer tlf tlfnr phone phonenumber telephone")},
		{field: "employeeNumber", parseCell: parseIdentifier,
			headings: strings.Fields("ansattnr ansattnummer ansattid lønnsnr lønnsnummer employeenumber employeeno employeeid")},
		{field: "contractHoursPerDay", parseCell: parseHours,
			headings: strings.Fields("timerperdag timerprdag timerdag avtaltetimerperdag arbeidstid arbeidsdag contracthoursperday contracthours hoursperday workingday timer hours")},
		{field: "birthDate", parseCell: parseBirthDate,
			headings: strings.Fields("fødselsdato fodselsdato født birthdate dateofbirth born")},
		{field: "hmsCardNumber", parseCell: parseIdentifier,
			headings: strings.Fields("hmskortnr hmskortnummer hmskort hmscardnumber hmscardno hmscard hsecardnumber hsecard")},
		{field: "role", headings: strings.Fields("rolle role tilgang"), parseCell: newChoiceParser("unknown_role", map[any]string{
			"worker":     "feltarbeider arbeider fagarbeider medarbeider ansatt lærling maskinfører sjåfør worker fieldworker employee apprentice operator driver",
			"supervisor": "arbeidsleder leder formann bas prosjektleder anleggsleder supervisor foreman projectlead",
			"admin":      "administrator admin",
		})},
		{field: "language", headings: strings.Fields("språk sprak language"), parseCell: newChoiceParser("unknown_language", map[any]string{
			"nb": "norsk bokmål nynorsk norwegian nb nn no",
			"en": "engelsk english en",
			"pl": "polsk polish polski pl",
		})},
		{field: "active", headings: strings.Fields("aktiv active"), parseCell: newChoiceParser("not_yes_or_no", map[any]string{
			true:  "ja j sann aktiv yes y true active x 1",
			false: "nei n usann inaktiv sluttet no false inactive 0",
		})},
	},
}

var projectLayout = &layout{
	entity: "project", minimumRole: access.Supervisor, keyField: "number",
	defaults:    fields{"status": "active"},
	findRecords: findRecords[project.Project],
	columns: []column{
		{field: "number", isRequired: true, parseCell: parseProjectNumber,
			headings: strings.Fields("prosjektnr prosjektnummer prosjektkode projectnumber projectno projectcode nummer number nr no")},
		{field: "name", isRequired: true, parseCell: parseText,
			headings: strings.Fields("prosjektnavn projectname navn name prosjekt project")},
		{field: "address", parseCell: parseText, headings: strings.Fields("adresse address sted location")},
		{field: "status", headings: []string{"status"}, parseCell: newChoiceParser("unknown_project_status", map[any]string{
			"active":    "aktiv aktivt pågår pågående åpen åpent active ongoing open",
			"completed": "fullført ferdig avsluttet completed finished done closed",
			"archived":  "arkivert archived",
		})},
	},
}
