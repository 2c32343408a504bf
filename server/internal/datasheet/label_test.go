package datasheet

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var expectedLabelsByFixture = map[string]Label{
	"captioned_table": {
		Product: "Forskalingsolje FO 20", Supplier: "Ørland Byggkjemi AS", RevisedOn: "2026-03-12",
		SignalWord: signalWordDanger, Pictograms: []string{"GHS02", "GHS08", "GHS09"},
		HStatements: []string{
			"H226 Væsken og dampen kan ta fyr.", "H304 Livstruende om den svelges og havner i lungene.",
			"H410 Skader livet i vann i lang tid.", "EUH066 Tørker ut huden over tid.",
		},
		PStatements: []string{
			"P210 Brukes og lagres langt fra flammer og andre tennkilder.",
			"P301+P310 ETTER SVELGING: Ring straks etter hjelp, og ha etiketten klar.", "P280 Ta på hånd- og øyevern.",
		},
	},
	"trailing_codes": {
		Product: "Fjøsvask Sterk", Supplier: "Gårdshygiene AS", RevisedOn: "2025-05-03",
		SignalWord: signalWordDanger, Pictograms: []string{"GHS05"},
		HStatements: []string{"H290 Tærer på metall.", "H314 Etser hud og øyne.", "EUH031 Avgir giftig gass sammen med syre."},
		PStatements: []string{
			"P280 Ta på hansker og visir.",
			"P305+P351+P338 SPRUT I ØYNENE: Hold øyet åpent under rennende vann i lang tid. Ta ut linser underveis.",
		},
	},
	"colon_columns": {
		Product: "Steelcoat 40 Hardener", Supplier: "Example Coatings Ltd", RevisedOn: "2025-03-04",
		SignalWord: signalWordWarning, Pictograms: []string{"GHS07", "GHS08"},
		HStatements: []string{"H302+H332 Unsafe to swallow or breathe.", "H361d Might affect a pregnancy."},
		PStatements: []string{
			"P280 Put on gloves, overalls and goggles before the tin is opened.", "P304+P340 AFTER INHALATION: Go outdoors. Rest there.",
		},
	},
	"code_column": {
		Product: "Drain Opener Granules", Supplier: "Example Trading Limited", RevisedOn: "2024-09-17",
		SignalWord: signalWordDanger, Pictograms: []string{"GHS05", "GHS07"},
		HStatements: []string{"H314 Burns skin and eyes"},
		PStatements: []string{
			"P305+P351+P338 SPLASH IN THE EYES: Hold the eye open under running water for a long time.",
			"P501 Hand in the tub and what is left in it at a site that is approved for hazardous waste by the local authority.",
		},
	},
	"uncoded_wording": {
		Product: "Roof Primer", Supplier: "Example Roofing Inc.", RevisedOn: "2024-03-05",
		SignalWord: signalWordDanger, Pictograms: []string{"GHS02", "GHS07"}, HStatements: []string{"H225", "H336"}, PStatements: []string{},
	},
	"unclassified": {
		Product: "Sagkjedeolje Bio 68", Supplier: "Skogsolje AS", RevisedOn: "2025-11-30",
		Pictograms: []string{}, HStatements: []string{}, PStatements: []string{},
	},
}

func TestParseLabelReadsEachLayout(t *testing.T) {
	t.Parallel()
	for name, expectedLabel := range expectedLabelsByFixture {
		t.Run(name, func(t *testing.T) {
			label, err := parseLabel(layOutText(ReadFixture(t, name)))

			require.NoError(t, err)
			assert.Equal(t, expectedLabel, label)
		})
	}
}

func TestVersionNumberIsNotASectionNumber(t *testing.T) {
	t.Parallel()
	for _, version := range []string{"1.1", "1.2", "1.3", "1.4", "2.2", "2.3"} {
		sheet := strings.ReplaceAll(ReadFixture(t, "trailing_codes"), "I samsvar med REACH, vedlegg II", version+"     03.05.2025")

		label, err := parseLabel(layOutText(sheet))

		require.NoError(t, err)
		assert.Equal(t, expectedLabelsByFixture["trailing_codes"], label, version)
	}
}

func TestParseLabelRefusesAnotherKindOfDocument(t *testing.T) {
	t.Parallel()

	_, err := parseLabel(layOutText(strings.Repeat("Invoice line: beam H225, 4 m, delivered\n", 20)))

	assert.ErrorIs(t, err, errNotRecognized)
}

func TestLayOutWordsIgnoresDrawingOrder(t *testing.T) {
	t.Parallel()
	caption, value, below := cell{"Firmanavn", 0, 50}, cell{"Kjemi", 150, 180}, cell{"Adresse", 0, 40}

	lines := layOutWords([]word{{below, 24, 10}, {value, 11, 10}, {caption, 12, 10}})

	assert.Equal(t, page{{caption, value}, {below}}, lines)
}

func FuzzParseLabelStartsEachStatementWithItsCode(f *testing.F) {
	for name := range expectedLabelsByFixture {
		f.Add(ReadFixture(f, name))
	}
	f.Fuzz(func(t *testing.T, text string) {
		label, _ := parseLabel(layOutText(text))

		for _, hazard := range label.HStatements {
			assert.Regexp(t, `^(EU)?H\d{3}`, hazard)
		}
		for _, precaution := range label.PStatements {
			assert.Regexp(t, `^P\d{3}`, precaution)
		}
	})
}
