package apitest

var payrollSamples = []Sample{
	{Entity: "wageType", Change: Object{"number": "2002"}, NewPayload: func(*Company) Object {
		return Object{"kind": "ordinaryHours", "number": "2001"}
	}},
	{Entity: "payrollExport", NewPayload: func(*Company) Object {
		return Object{"from": "2026-03-01", "to": "2026-03-31"}
	}},
}
