package payroll

import (
	"errors"

	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

// resolveSnapshot builds the snapshot of export. It uses pushedSnapshot only if the data version is lost.
func resolveSnapshot(tx *recordsync.Tx, export *Export, pushedSnapshot []byte) ([]byte, error) {
	if export.IsVersionLost {
		return pushedSnapshot, validateSnapshot(pushedSnapshot)
	}
	calculation, err := newCalculation(tx.DB, tx.Actor.CompanyID, export.Request)
	if err != nil {
		return nil, err
	}
	records, err := calculation.readSnapshotRecords()
	if errors.Is(err, errSnapshotMissing) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return encodeSnapshot(records)
}

func validateSnapshot(encoded []byte) error {
	if len(encoded) == 0 {
		return nil
	}
	if _, err := decodeSnapshot(encoded); err != nil {
		return apperror.NewInvalid("invalid_value", "snapshot", "snapshot cannot be decoded: %v", err)
	}
	return nil
}

// readSnapshotRecords returns the payable records of the request, from the Monday of its first week.
func (c *calculation) readSnapshotRecords() (records []payRecord, err error) {
	firstDate := getMonday(c.request.From)
	for _, dates := range splitPeriod(c.request.Period, c.listLostExports(c.request.Period, c.request.DataVersion)) {
		segmentRecords, err := c.readPayableRecords(dates, c.request.DataVersion, nil)
		if err != nil {
			return nil, err
		}
		for _, record := range segmentRecords {
			if firstDate <= record.Date && record.Date <= dates.To {
				records = append(records, record)
			}
		}
		firstDate = dates.To.AddDays(1)
	}
	return records, nil
}
