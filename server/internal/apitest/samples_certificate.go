package apitest

var certificateSamples = []Sample{
	{Entity: "certificate", Change: Object{"issuer": "Another course centre"}, NewPayload: func(*Company) Object {
		return NewCertificate()
	}},
}

// NewCertificate returns the payload of a certificate for whoever pushes it.
func NewCertificate() Object {
	return Object{"name": "Hot work", "issuer": "Course centre", "issuedOn": "2024-02-01", "expiresOn": "2029-02-01"}
}
