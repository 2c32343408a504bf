package apitest

var chemicalSamples = []Sample{
	{Entity: "chemical", Change: Object{"supplier": "Another supplier AS"}, NewPayload: func(*Company) Object {
		return Object{
			"product": "Acetone", "supplier": "Supplier AS", "pictograms": []any{"GHS02"}, "signalWord": "Danger",
			"hStatements": []any{"H225 Ignites easily."}, "pStatements": []any{"P233 Close the lid."}, "revisedOn": "2026-03-12",
		}
	}},
}
